import { ACCESS_TYPES, getAccessType } from '../../access/accessTypes';
import AccessSwatch from '../../access/components/AccessSwatch';
import AccessUses from '../../access/components/AccessUses';
import StatusRow from '../../access/components/StatusRow';
import { describeAccessStatus } from '../../access/services/describeAccessStatus';
import { formatDate } from '../../format/formatDate';
import { useListedLayers } from '../../layers/hooks/useListedLayers';
import { MAP_TOOLS } from '../../map/mapTools';
import LayerLegend from '../../recreation/components/LayerLegend';
import IconTile from '../../ui/IconTile';
import LegendRow from './LegendRow';

const EDGE = { accessTypes: [], boundaryDistanceM: 210, boundaryBearingDeg: 45 };
const EXAMPLE_STATUSES = [
  { ...EDGE, status: 'inside', nearestAccessType: 'conservationLand' },
  { ...EDGE, status: 'inside', nearestAccessType: 'reserve' },
  { ...EDGE, status: 'nearBoundary', nearestAccessType: 'legalRoad', boundaryDistanceM: 20 },
  { ...EDGE, status: 'outside', nearestAccessType: 'marginalStrip' },
  { status: 'noData' },
];

function AccessTypeRow({ id, label, summary }) {
  return (
    <LegendRow symbol={<AccessSwatch accessType={id} size={32} />} title={label} text={summary} />
  );
}

export function AccessTypeList() {
  return ACCESS_TYPES.map((accessType) => <AccessTypeRow key={accessType.id} {...accessType} />);
}

export function AccessTypeGuide({ argument: accessTypeId }) {
  const accessType = getAccessType(accessTypeId);
  return (
    <>
      <AccessTypeRow {...accessType} />
      <AccessUses uses={accessType.uses} />
    </>
  );
}

export function StatusCardList() {
  return EXAMPLE_STATUSES.map((status, index) => (
    <StatusRow key={index} {...describeAccessStatus(status, { isUserPosition: true })} />
  ));
}

export function MapToolList() {
  return MAP_TOOLS.map(({ id, icon, label, description }) => (
    <LegendRow key={id} symbol={<IconTile icon={icon} />} title={label} text={description} />
  ));
}

export function LayerSymbolList({ argument: layerId }) {
  return <LayerLegend layerId={layerId} />;
}

function describeDataDate({ version, dataDate }) {
  if (dataDate) return formatDate(dataDate);
  return version > 0 ? 'No date given' : 'Not on this phone yet';
}

export function LayerSourceList() {
  return useListedLayers().map(({ id, icon, color, name, sourceBody, version, dataDate }) => (
    <LegendRow
      key={id}
      symbol={<IconTile icon={icon} color={color} />}
      title={name}
      text={`${sourceBody} · ${describeDataDate({ version, dataDate })}`}
    />
  ));
}
