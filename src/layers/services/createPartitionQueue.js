import pLimit from 'p-limit';

const CONCURRENT_REQUEST_COUNT = 3;
const RETRY_DELAY_MS = 20000;

/** Fetches partitions in the background, and leaves one that failed alone for `RETRY_DELAY_MS`. */
export function createPartitionQueue({ sync, connectivity }) {
  const enqueue = pLimit(CONCURRENT_REQUEST_COUNT);
  const failureTimes = new Map();

  /** Returns whether a request for `partition` is worth making now. */
  function canRequest(partition) {
    const elapsedMs = Date.now() - (failureTimes.get(partition.key) ?? -Infinity);
    return connectivity.store.getState().isOnline && elapsedMs > RETRY_DELAY_MS;
  }

  /** Resolves when `partition` is stored, has failed, or `isNeeded()` is false at its turn. */
  function requestPartition(partition, isNeeded = () => true) {
    return enqueue(async () => {
      if (!isNeeded() || !canRequest(partition)) return;
      try {
        await sync.storePartition(partition);
      } catch {
        // The views of this partition report it as missing, and `sync` reports a store fault.
        failureTimes.set(partition.key, Date.now());
      }
    });
  }

  return { canRequest, requestPartition, clearFailures: () => failureTimes.clear() };
}
