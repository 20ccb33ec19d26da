module.exports = function stopStack() {
  return Promise.all([globalThis.testStack.stop(), globalThis.upgradedStack.stop()]);
};
