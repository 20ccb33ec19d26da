/** Holds the addresses of the stack that `npm run e2e:stack` keeps running. */
export const STACK_FILE_URL = new URL('../../.data/test-stack.json', import.meta.url);
