/** A problem of the developer's machine. Its message says what to do, so no stack is printed. */
export class SetupError extends Error {
  name = 'SetupError';
}
