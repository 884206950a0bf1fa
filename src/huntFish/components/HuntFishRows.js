import { useAccessStatus } from '../../access/hooks/useAccessStatus';
import { describeAccessStatus } from '../../access/services/describeAccessStatus';
import FieldRow from '../../ui/FieldRow';
import { useHuntingArea } from '../hooks/useHuntingArea';
import { formatHuntingAreaRow, hasPermitHours } from '../services/describeHuntingArea';
import { isHuntingArea } from '../services/huntingRules';
import DaylightRows from './DaylightRows';

function PointRows({ category, coordinates, children }) {
  const accessStatus = useAccessStatus(coordinates);
  const huntingArea = useHuntingArea(coordinates);
  // An angler needs to hear of a hunting area only when the point is in or beside one.
  const hasAreaRow = huntingArea && (huntingArea.area || category !== 'fishing');
  return (
    <>
      <FieldRow label="Land here" value={describeAccessStatus(accessStatus).label} />
      {hasAreaRow && <FieldRow label="Hunting area" value={formatHuntingAreaRow(huntingArea)} />}
      {children}
      <DaylightRows
        coordinates={coordinates}
        hasPermitHours={Boolean(huntingArea) && hasPermitHours(huntingArea)}
      />
    </>
  );
}

/** Surrounds the source's own rows, `children`, with the rows that the app works out. */
export default function HuntFishRows({ feature, coordinates, children }) {
  if (!isHuntingArea('huntFish', feature.properties)) {
    return (
      <PointRows category={feature.properties.category} coordinates={coordinates}>
        {children}
      </PointRows>
    );
  }
  return (
    <>
      {children}
      <DaylightRows
        coordinates={coordinates}
        hasPermitHours={hasPermitHours({ status: 'inside', area: feature })}
      />
    </>
  );
}
