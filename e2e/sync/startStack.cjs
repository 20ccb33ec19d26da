module.exports = async function startStack() {
  const {startTestStack} = await import('../../dev/stack/startTestStack.mjs');
  globalThis.testStack = await startTestStack({jobGroups: ['mail']});
  process.env.TEST_STACK = JSON.stringify(globalThis.testStack);
};
