import { RequestError } from '../network/fetchResource';

const FAULT_BY_REASON = { timeout: 'timeout', unreachable: 'timeout', status: 'refused' };

export function isNotFoundError(error) {
  return error instanceof RequestError && error.status === 404;
}

/** Returns `timeout` or `refused` when `error` concerns the whole store, or `null` for one file. */
export function getFileStoreFault(error) {
  if (!(error instanceof RequestError) || isNotFoundError(error)) return null;
  return FAULT_BY_REASON[error.reason] ?? null;
}
