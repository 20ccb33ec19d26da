async function startFakeRecognizer({startServerProcess}) {
  const {findFreePort, getLoopbackUrl} = await import('../../dev/stack/ports.mjs');
  const port = await findFreePort();
  const args = [require.resolve('./fakeRecognizer.mjs'), String(port)];
  await startServerProcess('The fake recognizer', args).waitUntilResponding(getLoopbackUrl(port));
  return getLoopbackUrl(port);
}

module.exports = async function startStack() {
  const {startTestStack} = await import('../../dev/stack/startTestStack.mjs');
  const fixture = await import('../../server/test/fixtures/format-1/restoreServer.js');

  globalThis.testStack = await startTestStack({jobGroups: ['mail']});
  try {
    const recognizerUrl = await startFakeRecognizer(globalThis.testStack);
    process.env.TEST_STACK = JSON.stringify({...globalThis.testStack, recognizerUrl});

    globalThis.upgradedStack = await startTestStack({
      jobGroups: ['mail'],
      environment: fixture.recording.environment,
      restoreData: fixture.restoreServer,
    });
    process.env.UPGRADED_STACK = JSON.stringify(globalThis.upgradedStack);
  } catch (error) {
    await globalThis.testStack.stop();
    throw error;
  }
};
