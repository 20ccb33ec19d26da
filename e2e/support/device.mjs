import {readFile} from 'node:fs/promises';
import {EVENT_TIME_ZONE} from '../../dev/stack/apiClient.mjs';
import {LOOPBACK_HOST} from '../../dev/stack/ports.mjs';
import {createTranslator} from './createTranslator.mjs';

const LOCALES = {en: 'en-GB', de: 'de-DE'};
const EXTERNAL_URL_PATTERN = new RegExp(`^https?://(?!${LOOPBACK_HOST}[:/])`);
// Chromium logs every refused or failed request. The app handles those.
const REQUEST_FAILURE_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

/** Opens the preview as a newly installed app, and passes its console errors to `onError`. */
export async function createDevice({browser, previewUrl, onError}, options) {
  const {language = 'en', colorScheme = 'light', width = 390, height = 844, scale = 1} = options;
  const context = await browser.newContext({
    viewport: {width, height},
    deviceScaleFactor: scale,
    colorScheme,
    locale: LOCALES[language],
    timezoneId: EVENT_TIME_ZONE,
  });
  // No test contacts an external host: a link in the web viewer shows its own address.
  await context.route(EXTERNAL_URL_PATTERN, route =>
    route.fulfill({contentType: 'text/plain', body: route.request().url()}),
  );

  const page = await context.newPage();
  page.on('pageerror', error => onError(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !REQUEST_FAILURE_PATTERN.test(message.text())) {
      onError(message.text());
    }
  });

  const waitForPreview = () => page.waitForFunction(() => window.previewControls);
  const setSetting = (name, value) =>
    page.evaluate(args => window.previewControls.setDeviceSetting(...args), [name, value]);

  await page.goto(options.isTablet ? `${previewUrl}?tablet` : previewUrl);
  await waitForPreview();

  return {
    page,
    context,
    t: createTranslator(language),

    setOffline: isOffline => setSetting('network', isOffline ? 'offline' : 'online'),
    setForeground: isForeground =>
      setSetting('appState', isForeground ? 'foreground' : 'background'),
    /** `name` is 'camera', 'microphone' or 'photos'. A prompt grants an undetermined one. */
    setPermission: setSetting,
    /** `name` is 'camera', 'webViewer' or 'none'. */
    setFailingView: name => setSetting('failingView', name),
    /** `outcome` is 'shared', or 'unknown', which Android reports after most shares. */
    setShareOutcome: outcome => setSetting('shareOutcome', outcome),

    /** Kills and starts the app. Stored data, the network state and permissions remain. */
    async restart() {
      await page.reload();
      await waitForPreview();
    },

    /** Takes a key of `SAMPLE_CARDS`, or the content of an image file. */
    setCameraImage(image) {
      const nameOrUri =
        typeof image === 'string' ? image : `data:image/jpeg;base64,${image.toString('base64')}`;
      return page.evaluate(value => window.previewControls.setCameraImage(value), nameOrUri);
    },

    /** Clicks `button`, and answers the picker that it opens with Playwright's `files`. */
    async pickFiles(button, files) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await fileChooser.setFiles(files);
    },

    /** Clicks `button`, and returns the file that the share sheet receives. */
    async receiveSharedFile(button) {
      const [download] = await Promise.all([
        page.waitForEvent('download', {timeout: 60_000}),
        button.click(),
      ]);
      const path = await download.path();
      return {fileName: download.suggestedFilename(), path, content: await readFile(path)};
    },

    /** Draws one stroke on the drawing pad through `points`, in fractions of the pad's size. */
    async drawStroke(points) {
      const pad = page.locator('canvas[role="img"]');
      // Waits until the screen's transition has ended.
      await pad.hover();
      const box = await pad.boundingBox();
      const [start, ...rest] = points.map(([x, y]) => [
        box.x + x * box.width,
        box.y + y * box.height,
      ]);
      await page.mouse.move(...start);
      await page.mouse.down();
      for (const point of rest) {
        await page.mouse.move(...point);
      }
      await page.mouse.up();
    },
  };
}
