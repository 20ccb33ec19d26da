/** Collects cleanup functions, and runs each of them once, the last one first. */
export function createCleanup() {
  const cleanupFunctions = [];
  return {
    add(cleanupFunction) {
      cleanupFunctions.push(cleanupFunction);
    },
    async run() {
      while (cleanupFunctions.length > 0) {
        try {
          await cleanupFunctions.pop()();
        } catch (error) {
          console.error('A cleanup function failed:', error);
        }
      }
    },
  };
}
