import express from 'express';
import {once} from 'node:events';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';
import {LOOPBACK_HOST} from './ports.mjs';

/** Without `isMinified`, test failures show readable stack traces. */
export async function buildPreview({apiUrl, buildDirectory, isMinified = false}) {
  await build({
    configFile: fileURLToPath(new URL('../preview/vite.config.mjs', import.meta.url)),
    define: {'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl)},
    logLevel: 'warn',
    build: {outDir: buildDirectory, emptyOutDir: true, minify: isMinified},
  });
}

/**
 * Serves the output of `buildPreview`, and returns a function that stops the server. Vite's own
 * servers exit the process on SIGTERM, which would skip the cleanup.
 */
export async function servePreviewBuild({buildDirectory, port}) {
  const server = express().use(express.static(buildDirectory)).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => server.close().closeAllConnections();
}
