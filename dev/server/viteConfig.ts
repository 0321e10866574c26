/** Vite settings that render src/ through react-native-web, the bundler's one alias. */
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PROXIED_PATH_PATTERN = '^/(api|health|mock|preview)(/|$)';

/** Libraries ship `.web` variants of their own files. The app has none. */
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
/** react-native-markdown-display ships JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [
        `${PROJECT_DIRECTORY}/src/**`,
        /node_modules\/react-native-(reanimated|worklets|gesture-handler).*\.js$/,
      ],
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        retainLines: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export function createViteConfig(
  mode: 'development' | 'production',
): InlineConfig {
  return {
    mode,
    configFile: false,
    logLevel: 'warn',
    root: path.join(PROJECT_DIRECTORY, 'dev/browser'),
    envDir: PROJECT_DIRECTORY,
    envPrefix: 'XENO_CANTO_',
    plugins: [workletsPlugin, react()],
    define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
      },
    },
    build: {
      chunkSizeWarningLimit: Infinity,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        checks: { pluginTimings: false },
      },
    },
  };
}

export function createProxyOptions(
  backendUrl: string,
): Record<string, { target: string }> {
  return { [PROXIED_PATH_PATTERN]: { target: backendUrl } };
}
