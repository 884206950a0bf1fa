import { formatDirection, formatDistance } from '../../format/formatQuantity';
import { getHuntingStatus, getHuntingStatusId, getSpecialBlockType } from './huntingRules';

/** Returns whether the standard permit's hours apply to a result of `classifyHuntingArea`. */
export function hasPermitHours({ status, area }) {
  return status === 'inside' && getHuntingStatusId(area.properties) === 'permitted';
}

/** Returns `{ name, rule }` of an area: "Lower Young", "Hunting permit needed · Roar block". */
export function describeHuntingArea({ properties }) {
  const labels = [getHuntingStatus(properties).rule, getSpecialBlockType(properties)?.label];
  return { name: properties.title || 'Unnamed area', rule: labels.filter(Boolean).join(' · ') };
}

/** Returns the value of a point's "Hunting area" row for a result of `classifyHuntingArea`. */
export function formatHuntingAreaRow({ status, area, nearby }) {
  if (status === 'unknown') return 'No hunting area data on this phone';
  if (area) {
    const { name, rule } = describeHuntingArea(area);
    return `${status === 'inside' ? name : `Near the edge of ${name}`}\n${rule}`;
  }
  if (!nearby) return 'None mapped here';
  const { name, rule } = describeHuntingArea(nearby.area);
  const offsetText = `${formatDistance(nearby.boundaryDistanceM)} ${formatDirection(nearby.boundaryBearingDeg)}`;
  return `None here\n${name} is ${offsetText} · ${rule}`;
}
