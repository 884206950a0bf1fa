import { usePositionQuery } from '../../layers/hooks/usePositionQuery';
import { readAccessStatus } from '../services/readAccessStatus';

const FAILED = { status: 'failed' };

/**
 * Returns the result of `readAccessStatus` for `coordinates`, or `{ status: 'failed' }`.
 * It is `null` while loading and when `coordinates` is `null`.
 */
export function useAccessStatus(coordinates, accuracyM = 0) {
  const { hasFailed, result } = usePositionQuery(readAccessStatus, coordinates, accuracyM);
  return hasFailed ? FAILED : result;
}
