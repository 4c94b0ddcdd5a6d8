import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their own `.web` files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const createBabelPlugin = (name: string, id: RegExp, plugins: string[]): Plugin => ({
  name,
  transform: {
    filter: { id },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        plugins,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
      });
      return { code: result?.code ?? source, map: null };
    },
  },
});

// react-native-linear-gradient has no web build. The chart library imports it but, after
// setReactNativeVersion.ts, never renders it, so it only has to parse.
const stripFlow = createBabelPlugin('strip-flow', /react-native-linear-gradient\/.*\.js$/, [
  '@babel/plugin-transform-flow-strip-types',
]);

const compileWorklets = createBabelPlugin(
  'compile-worklets',
  /react-native-keyboard-controller\/lib\/module\/.*\.js$/,
  ['react-native-worklets/plugin'],
);

const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' as const },
  shimMissingExports: true,
  checks: { moduleLevelDirective: false, pluginTimings: false, shimmedExport: false },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  plugins: [stripFlow, compileWorklets],
  optimizeDeps: {
    rolldownOptions: {
      ...rolldownOptions,
      resolve: { extensions },
      plugins: [stripFlow, compileWorklets],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions,
  },
}));
