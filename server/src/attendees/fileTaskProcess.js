// The child of `runFileTask`. Usage: node fileTaskProcess.js MODULE_URL EXPORT_NAME OPTIONS < FILE
import {HttpError} from '../errors/HttpError.js';

async function runTask([moduleUrl, exportName, optionsJson]) {
  const {[exportName]: task} = await import(moduleUrl);
  try {
    return {
      result: await task(Buffer.concat(await process.stdin.toArray()), JSON.parse(optionsJson)),
    };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    const {status, code, message, field} = error;
    return {error: {status, code, message, field}};
  }
}

// Open database connections would keep the process alive.
process.on('disconnect', () => process.exit(1));
process.send(await runTask(process.argv.slice(2)), () => process.exit(0));
