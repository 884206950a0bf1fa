import { useLocationState } from '../../location/hooks/useLocationState';
import { describeAccessStatus } from '../services/describeAccessStatus';
import { isAccuracySufficient } from '../services/readAccessStatus';
import { useAccessStatus } from './useAccessStatus';

/**
 * Returns `useLocationState` with the `accessStatus` at the phone's position and a `description`
 * of it, or of the location problem. `checkedFix` is the fix only when it is fit to be checked.
 */
export function usePositionStatus() {
  const locationState = useLocationState();
  const { fix, problem } = locationState;
  const currentFix = problem ? null : fix;
  const accessStatus = useAccessStatus(currentFix?.coordinates, currentFix?.accuracyM);
  return {
    ...locationState,
    accessStatus,
    checkedFix: currentFix && isAccuracySufficient(currentFix.accuracyM) ? currentFix : null,
    description: problem ?? describeAccessStatus(accessStatus, { isUserPosition: true }),
  };
}
