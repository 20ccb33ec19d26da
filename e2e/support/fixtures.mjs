import {test as base, expect} from '@playwright/test';
import {fileURLToPath} from 'node:url';
import {seedDemoTeam} from '../../dev/seed/seedDemoTeam.mjs';
import {createTeam} from '../../dev/stack/createTeam.mjs';
import {createDevice} from './device.mjs';
import {createInbox} from './inbox.mjs';
import {signIn} from './signIn.mjs';

export {expect};

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

export const test = base.extend({
  /** Defaults for `openDevice`: language, colorScheme, width, height and scale. */
  deviceOptions: [{}, {option: true}],

  /** `apiUrl`, `previewUrl`, `inboxUrl`, `databaseUrl` and `mediaDirectory`. */
  stack: ({}, use) => use(JSON.parse(process.env.TEST_STACK)),

  inbox: ({stack}, use) => use(createInbox(stack.inboxUrl)),

  /** A new team, as `createTeam` returns it. Its default content is in the device's language. */
  async team({stack, deviceOptions: {language = 'en'}}, use) {
    await use(await createTeam(stack.apiUrl, {admin: {language}}));
  },

  /** A new result of `seedDemoTeam`, with 5 members and 61 leads. */
  async demoTeam({stack, deviceOptions: {language = 'en'}}, use) {
    await use(await seedDemoTeam(stack.apiUrl, {language, hasUniqueEmails: true}));
  },

  /** Fails the test unless it ends empty. A test removes the errors that it provokes. */
  async consoleErrors({}, use) {
    const messages = [];
    await use(messages);
    expect(messages, 'console errors').toEqual([]);
  },

  /** `openDevice(member, options)` ends on the Leads tab; without a member, on the start screen. */
  async openDevice({browser, stack, deviceOptions, consoleErrors}, use) {
    const devices = [];
    const onError = message => consoleErrors.push(message);

    await use(async (member, options) => {
      const device = await createDevice(
        {browser, previewUrl: stack.previewUrl, onError},
        {...deviceOptions, ...options},
      );
      devices.push(device);
      if (member) {
        await signIn(device, member, options);
      }
      return device;
    });

    await Promise.all(devices.map(device => device.context.close()));
  },

  /** `saveScreenshot(page, name)` writes screenshots/VARIANT/NAME.png. */
  async saveScreenshot({}, use, testInfo) {
    await use(async (page, name) => {
      const options = {style: '.camera-controls, .system-notice {display: none !important}'};
      const path = `${SCREENSHOT_DIRECTORY}/${testInfo.project.name}/${name}.png`;
      await waitForStillFrames(page);
      await page.screenshot({...options, path});
    });
  },
});

/** Reanimated writes inline styles on every frame. A spinner never ends, so the wait is bounded. */
function waitForStillFrames(page) {
  return page.evaluate(async () => {
    const requiredFrameCount = 12;
    const maxFrameCount = 120;
    let stillFrameCount = 0;
    const observer = new MutationObserver(() => {
      stillFrameCount = 0;
    });
    observer.observe(document.body, {attributes: true, childList: true, subtree: true});
    for (let index = 0; index < maxFrameCount && stillFrameCount < requiredFrameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      stillFrameCount += 1;
    }
    observer.disconnect();
  });
}
