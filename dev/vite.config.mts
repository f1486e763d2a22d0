import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createProxy } from './vite/proxy';
import { createWorkletsPlugin } from './vite/workletsPlugin';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const define = { __DEV__: 'true', global: 'globalThis' };
// React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  clearScreen: false,
  plugins: [createWorkletsPlugin()],
  define,
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [createWorkletsPlugin()],
      resolve: { extensions },
      transform: { define },
      moduleTypes,
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { input: [resolvePath('index.html'), resolvePath('app.html')], moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    proxy: createProxy(
      `http://127.0.0.1:${process.env.PORT ?? 3000}`,
      `http://127.0.0.1:${process.env.DEV_CONTROL_PORT ?? 3001}`,
    ),
  },
});
