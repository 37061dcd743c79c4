import { defineConfig } from 'vite';

// The UI libraries ship their browser implementations as .web.js files, and
// some ship JSX in .js files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { moduleTypes },
  },
  server: { host: '127.0.0.1' },
}));
