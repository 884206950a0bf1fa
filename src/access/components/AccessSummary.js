import HuntingAreaStatus from '../../huntFish/components/HuntingAreaStatus';
import { useAccessStatus } from '../hooks/useAccessStatus';
import { describeAccessStatus } from '../services/describeAccessStatus';
import StatusPanel from './StatusPanel';

/** The access status of a fixed place, such as the pin or a saved place. */
export default function AccessSummary({ coordinates }) {
  const accessStatus = useAccessStatus(coordinates);
  return (
    <StatusPanel description={describeAccessStatus(accessStatus)}>
      <HuntingAreaStatus coordinates={coordinates} accuracyM={0} />
    </StatusPanel>
  );
}
