// The automatic cleanup yields before it unmounts, which lets a timer update the app outside act().
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

// Animations end at once, so that their callbacks run inside the step that started them.
require('react-native').Platform.constants.isDisableAnimations = true;

// The preset wraps this in a mock function, which would record React's call for every render.
performance.now = Date.now;

require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  BottomSheetModal: require('./testing/FakeBottomSheetModal').FakeBottomSheetModal,
}));
