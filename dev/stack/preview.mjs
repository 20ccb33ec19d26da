import {fileURLToPath} from 'node:url';
import {build, createServer, preview} from 'vite';
import {LOOPBACK_HOST} from './ports.mjs';

function createViteOptions({apiUrl}) {
  return {
    configFile: fileURLToPath(new URL('../preview/vite.config.mjs', import.meta.url)),
    define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl)},
    logLevel: 'warn',
    clearScreen: false,
  };
}

/** Serves the preview from its sources. Returns a function that stops the server. */
export async function startPreviewDevServer({apiUrl, port}) {
  const server = await createServer({...createViteOptions({apiUrl}), server: {port}});
  await server.listen();
  return () => server.close();
}

export async function buildPreview({apiUrl, buildDirectory}) {
  await build({
    ...createViteOptions({apiUrl}),
    build: {outDir: buildDirectory, emptyOutDir: true},
  });
}

/** Serves the output of `buildPreview`. Returns a function that stops the server. */
export async function servePreviewBuild({buildDirectory, port}) {
  const server = await preview({
    configFile: false,
    logLevel: 'warn',
    build: {outDir: buildDirectory},
    preview: {host: LOOPBACK_HOST, port, strictPort: true},
  });
  return () => server.close();
}
