module.exports = function stopStack() {
  return globalThis.testStack.stop();
};
