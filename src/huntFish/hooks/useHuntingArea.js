import { usePositionQuery } from '../../layers/hooks/usePositionQuery';
import { findHuntingArea, UNKNOWN_HUNTING_AREA } from '../services/classifyHuntingArea';

/** Returns the result of `findHuntingArea` at `coordinates`, or `null` while it loads. */
export function useHuntingArea(coordinates, accuracyM = 0) {
  const { hasFailed, result } = usePositionQuery(findHuntingArea, coordinates, accuracyM);
  return hasFailed ? UNKNOWN_HUNTING_AREA : result;
}
