import { fileURLToPath } from 'node:url';
import { defineConfig, type ProxyOptions } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const define = { __DEV__: 'true', global: 'globalThis' };
// React Native packages publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

const createProxyRule = (prefix: string, port: string): ProxyOptions => ({
  target: `http://127.0.0.1:${port}`,
  ws: true,
  rewrite: path => path.slice(prefix.length),
});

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
    // Both servers share the preview's origin, so that neither needs CORS.
    proxy: {
      '/api/': createProxyRule('/api', process.env.PORT ?? '3000'),
      '/control/': createProxyRule('/control', process.env.DEV_CONTROL_PORT ?? '3001'),
    },
  },
});
