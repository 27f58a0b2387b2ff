import path from 'node:path';

import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPdfPlugin } from './createPdfPlugin.ts';

// The app has no `.web.*` file, but its libraries do.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createWorkletsPlugin() {
  return babel({
    include: /\/(App\/app|@gorhom\/bottom-sheet|react-native-keyboard-controller)\/.*\.[jt]sx?$/,
    exclude: [],
    presets: [
      {
        preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
        rolldown: { filter: { code: /react-native-reanimated|worklet/ } },
      },
    ],
  });
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), createWorkletsPlugin(), createPdfPlugin()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@app', replacement: path.join(import.meta.dirname, '../../App/app') },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [createWorkletsPlugin()] },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((name) => path.join(import.meta.dirname, name)),
    },
  },
}));
