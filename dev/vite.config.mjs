import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// `.web.js` comes first, so that libraries resolve to their own browser files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
// Some libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

const workletsPlugin = {
  name: 'react-native-worklets',
  transform: {
    filter: {
      id: {
        include: /\.jsx?$/,
        exclude: /node_modules\/(?!react-native-gesture-handler)/,
      },
      code: /worklet|react-native-reanimated/,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  plugins: [react(), workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: resolvePath('../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
