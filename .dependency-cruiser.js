const TEST_FILES = '\\.test\\.m?tsx?$|^App/testing/|^Server/src/system-tests/';
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage',
  '@react-native-community/(datetimepicker|geolocation|netinfo)',
  '@react-native-documents',
  '@rnmapbox',
  'react-native-(haptic-feedback|html-to-pdf|image-picker|nfc-manager|notify-kit)',
  'react-native-(pdf|share|vision-camera|webview)',
];

const rules = [
  { name: 'no-import-cycle', from: {}, to: { circular: true } },
  { name: 'app-does-not-import-server', from: { path: '^App/' }, to: { path: '^Server/' } },
  { name: 'server-does-not-import-app', from: { path: '^Server/' }, to: { path: '^App/' } },
  {
    name: 'shared-code-imports-neither-side',
    from: { path: '^(Data|packages)/' },
    to: { path: '^(App|Server)/' },
  },
  {
    name: 'production-does-not-import-dev',
    from: { path: '^(App|Data|Server|packages)/', pathNot: TEST_FILES },
    to: { path: '^(dev|e2e|benchmarks|App/testing)/' },
  },
  {
    name: 'components-import-no-feature',
    from: { path: '^App/app/components/' },
    to: { path: '^App/app/features/' },
  },
  {
    name: 'only-native-services-import-device-libraries',
    from: { path: '^App/app/', pathNot: '^App/app/services/native/' },
    to: { path: `node_modules/(${DEVICE_LIBRARIES.join('|')})/|^App/app/services/native/` },
  },
  {
    name: 'workspace-imports-resolve',
    from: {},
    to: { couldNotResolve: true, path: '^(@app/|@tapsake/|\\.)' },
  },
];

export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev/preview/dist|App/(ios|android))/' },
    tsConfig: { fileName: 'App/tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
