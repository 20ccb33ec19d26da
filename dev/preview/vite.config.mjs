import {transformAsync} from '@babel/core';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const SOURCE_EXTENSIONS = ['.mjs', '.js', '.jsx', '.ts', '.tsx'];

// Libraries ship their own web implementations as .web.js files. src/ has none.
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

/** Without this Babel plugin, Reanimated does not see which shared values a style depends on. */
function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: {include: /\.jsx?$/, exclude: /node_modules/},
        code: /react-native-(reanimated|gesture-handler)|'worklet'/,
      },
      async handler(source, filename) {
        const {code, map} = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return {code, map};
      },
    },
  };
}

export default defineConfig(({command}) => ({
  root: PREVIEW_DIRECTORY,
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define: {__DEV__: JSON.stringify(command === 'serve'), global: 'globalThis'},
  resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  server: {host: '127.0.0.1', strictPort: true},
  build: {
    // The 'use client' directives of react-native-web have no meaning in a client-only bundle.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
}));
