const RETRY_DELAY_MS = 5_000;
// The retries then fill the minute that a system grants at most.
const MAX_RETRY_COUNT = 10;

const waitForRetry = () => new Promise(resolve => setTimeout(resolve, RETRY_DELAY_MS));

/**
 * Repeats `sendItems` until nothing is queued. The system can suspend the app at any moment: an
 * item then stays queued, and the server ignores what it receives twice.
 */
export async function drainOutbox({outbox}, {sendItems, isInBackground}) {
  const shouldRetry = () =>
    isInBackground() && outbox.getItems().some(item => item.status === 'queued');
  await sendItems();
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && shouldRetry(); retryCount++) {
    await waitForRetry();
    await sendItems();
  }
}
