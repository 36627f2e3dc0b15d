import {transformAsync} from '@babel/core';
import {resolve} from 'node:path';
import {defineConfig} from 'vite';

import {createStubMiddleware} from './stubs/stubMiddleware.ts';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.tsx',
  '.ts',
  '.js',
  '.json',
];
// react-native-root-toast and react-native-css-interop publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};
const address = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 8080),
  strictPort: true,
};

const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    if (!/\.tsx?$/.test(filename) || filename.includes('node_modules')) {
      return null;
    }
    return transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx', 'typescript']},
      plugins: ['react-native-worklets/plugin'],
    }).then(result => ({code: result.code, map: result.map}));
  },
};

function addStubServer(server) {
  server.middlewares.use(createStubMiddleware());
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  server: address,
  preview: address,
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  },
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^@\//, replacement: `${resolve(import.meta.dirname, '../src')}/`},
    ],
    extensions,
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  optimizeDeps: {
    entries: ['main.tsx'],
    include: ['nativewind/jsx-dev-runtime'],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    // Like a phone, the preview loads the app as one bundle.
    chunkSizeWarningLimit: 4000,
    // Libraries mark files "use client", which means nothing without server components.
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
  plugins: [
    workletsPlugin,
    {
      name: 'stub-server',
      configureServer: addStubServer,
      configurePreviewServer: addStubServer,
    },
  ],
}));
