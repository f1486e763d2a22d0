import type { ProxyOptions } from 'vite';

const createRule = (prefix: string, target: string): ProxyOptions => ({
  target,
  ws: true,
  rewrite: path => path.slice(prefix.length),
});

/** Serves both servers from the preview's origin, so that neither needs CORS. */
export function createProxy(serverUrl: string, controlUrl: string): Record<string, ProxyOptions> {
  return {
    '/api/': createRule('/api', serverUrl),
    '/control/': createRule('/control', controlUrl),
  };
}
