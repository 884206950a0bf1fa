import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { DownloadError, isDiskFull } from './downloadErrors';
import { downloadRegion } from './downloadRegion';
import { isPending } from './regionStates';

const KEEP_AWAKE_TAG = 'region-download';

/** An interrupted download continues first; the others run in the order they were queued. */
function findNextRegion(regions) {
  const pendingRegions = regions.filter(isPending).reverse();
  return (
    pendingRegions.find((region) => region.state !== 'queued') ??
    pendingRegions.sort(
      (first, second) => Date.parse(first.queuedAt) - Date.parse(second.queuedAt),
    )[0]
  );
}

function classifyFailure(error) {
  if (error instanceof DownloadError) return error.reason;
  if (isDiskFull(error)) return 'diskFull';
  console.warn(`A region download failed: ${error.message}`);
  return 'storage';
}

/**
 * Downloads the pending regions of `repository` one at a time, while it is enabled.
 * `store.isRateLimited` is true while the running download waits out a status 429.
 */
export function createDownloadQueue(app, repository) {
  const store = createStore(() => ({ isRateLimited: false }));
  const runExclusively = pLimit(1);
  let isEnabled = false;
  let activeJob = null;

  async function markFailed(regionId, error) {
    const changes = { state: 'failed', failureReason: classifyFailure(error) };
    // A full disk can also reject this write. The row then stays pending for the next launch.
    await repository
      .updateRegion(regionId, changes)
      .catch(() => repository.updateInMemory(regionId, changes));
  }

  async function runJob(job) {
    const region = findNextRegion(repository.listRegions());
    if (!region || job.isInterrupted) return;
    const releaseKeepAwake = app.services.device.keepAwake(KEEP_AWAKE_TAG);
    try {
      const state = region.completedAt ? 'updating' : 'downloading';
      await repository.updateRegion(region.id, { state });
      await downloadRegion(app, repository, region, {
        controller: job.controller,
        onRateLimitChange: (isRateLimited) => store.setState({ isRateLimited }),
      });
    } catch (error) {
      if (!job.isInterrupted) await markFailed(region.id, error);
    } finally {
      releaseKeepAwake();
    }
  }

  function startNextJob() {
    if (!isEnabled || activeJob || !repository.listRegions().some(isPending)) return;
    activeJob = { controller: new AbortController(), isInterrupted: false };
    runExclusively(runJob, activeJob).finally(() => {
      activeJob = null;
      startNextJob();
    });
  }

  function interruptActiveJob() {
    if (!activeJob) return;
    activeJob.isInterrupted = true;
    activeJob.controller.abort();
  }

  return {
    store,
    startNextJob,

    /** Disabling pauses the running download. It keeps its state and resumes when enabled. */
    setEnabled(value) {
      isEnabled = value;
      if (isEnabled) startNextJob();
      else interruptActiveJob();
    },

    /** Runs `operation` while no download writes files, then resumes the queue. */
    runBetweenJobs(operation) {
      interruptActiveJob();
      return runExclusively(operation);
    },
  };
}
