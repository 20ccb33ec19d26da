import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {fileURLToPath} from 'node:url';
import {findChromium} from './support/findChromium.mjs';

// The API, the job worker and PostgreSQL need the remaining cores.
const MAX_WORKER_COUNT = 3;

export default defineConfig({
  testMatch: '*.spec.mjs',
  outputDir: '../test-results/e2e',
  globalSetup: fileURLToPath(new URL('support/globalSetup.mjs', import.meta.url)),
  fullyParallel: true,
  workers: Math.min(MAX_WORKER_COUNT, Math.ceil(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // A synthetic microphone, which the recorder adapter may use without a prompt.
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--mute-audio',
        // Without a GPU, Chromium would emulate one on the CPU.
        '--disable-gpu',
      ],
    },
  },
});
