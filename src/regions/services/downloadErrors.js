import { RequestError } from '../../network/fetchResource';

const REFUSAL_STATUSES = [400, 401, 403];

/** A failed download step. `reason` becomes the region's `failureReason`. */
export class DownloadError extends Error {
  constructor(reason, cause) {
    super(`The region download failed with reason "${reason}": ${cause.message}`);
    this.name = 'DownloadError';
    this.reason = reason;
  }
}

export function isDiskFull(error) {
  return error.code === 'DISK_FULL' || /database or disk is full/.test(error.message);
}

export function isRateLimited(error) {
  return error instanceof RequestError && error.status === 429;
}

function isRefused(error) {
  return error instanceof RequestError && REFUSAL_STATUSES.includes(error.status);
}

/** Returns whether repeating the request at once cannot help. */
export function isPermanent(error) {
  return isDiskFull(error) || isRefused(error);
}

/**
 * Returns the failure reason for an `error` from `server` (`provider` or `fileStore`): `diskFull`,
 * or the server's name followed by `Refused`, `Unavailable` or `Invalid`.
 */
export function getFailureReason(error, server) {
  if (isDiskFull(error)) return 'diskFull';
  if (isRefused(error)) return `${server}Refused`;
  const isUnavailable = error instanceof RequestError && error.reason !== 'tooLarge';
  return isUnavailable ? `${server}Unavailable` : `${server}Invalid`;
}
