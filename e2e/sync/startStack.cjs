module.exports = async function startStack() {
  const {startTestStack} = await import('../../dev/stack/startTestStack.mjs');
  const fixture = await import('../../server/test/fixtures/format-1/restoreServer.js');

  globalThis.testStack = await startTestStack({jobGroups: ['mail']});
  process.env.TEST_STACK = JSON.stringify(globalThis.testStack);

  globalThis.upgradedStack = await startTestStack({
    jobGroups: ['mail'],
    environment: fixture.recording.environment,
    restoreData: fixture.restoreServer,
  }).catch(async error => {
    await globalThis.testStack.stop();
    throw error;
  });
  process.env.UPGRADED_STACK = JSON.stringify(globalThis.upgradedStack);
};
