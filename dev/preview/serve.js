import path from 'node:path';
import { build, createLogger, createServer, mergeConfig, preview } from 'vite';
import { viteConfig } from './viteConfig.js';

// The app calls its own origin, so the API needs no CORS.
const listening = ({ port, apiUrl }) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: { '/api/': apiUrl, '/dev/': apiUrl, '/socket.io/': { target: apiUrl, ws: true } },
});

const handleOf = (server) => ({
  url: new URL(server.resolvedUrls.local[0]).origin,
  close: () => server.close(),
});

/** Closing a tab drops its socket, which Vite's proxy would report with a stack trace each time. */
function quietLogger() {
  const logger = createLogger('warn');
  const isDroppedSocket = (options) => ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
  return {
    ...logger,
    error: (message, options) => isDroppedSocket(options) || logger.error(message, options),
  };
}

/** Serves the app from source. It reloads on every edit unless `PREVIEW_HMR` is 0. */
export async function startPreview({ port, apiUrl }) {
  const server = await createServer({
    ...viteConfig('development'),
    customLogger: quietLogger(),
    // Previews that run side by side would overwrite each other's bundled dependencies.
    cacheDir: path.join(import.meta.dirname, `../../node_modules/.vite/preview-${port}`),
    server: {
      ...listening({ port, apiUrl }),
      hmr: process.env.PREVIEW_HMR !== '0',
      warmup: { clientFiles: ['./PreviewApp.js'] },
    },
  });
  return handleOf(await server.listen());
}

export const buildPreview = (outDir) =>
  build(mergeConfig(viteConfig('production'), { logLevel: 'error', build: { outDir, emptyOutDir: true } }));

/** Serves what `buildPreview` wrote, on a free port. */
export async function serveBuiltPreview({ outDir, apiUrl }) {
  const overrides = { logLevel: 'silent', build: { outDir }, preview: listening({ port: 0, apiUrl }) };
  return handleOf(await preview(mergeConfig(viteConfig('production'), overrides)));
}
