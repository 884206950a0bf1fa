import { formatDirection, formatDistance } from '../../format/formatQuantity';
import { SEARCH_RADIUS_M } from '../../geo/classifyPolygons';
import { getAccessType } from '../accessTypes';

const SEARCH_RADIUS_TEXT = formatDistance(SEARCH_RADIUS_M);

function formatEdgeOffset({ boundaryDistanceM, boundaryBearingDeg }) {
  return `${formatDistance(boundaryDistanceM)} ${formatDirection(boundaryBearingDeg)}`;
}

function describeInside({ nearestAccessType, boundaryDistanceM }, isUserPosition) {
  const { label, phrase, hasConditions, helpArticleId } = getAccessType(nearestAccessType);
  const edgeText =
    boundaryDistanceM === null
      ? `Edge over ${SEARCH_RADIUS_TEXT} away`
      : `Edge about ${formatDistance(boundaryDistanceM)} away`;
  return {
    tone: hasConditions ? 'warning' : 'success',
    icon: hasConditions ? 'alert' : 'checkmark',
    title: `${isUserPosition ? 'You’re on' : 'On'} ${phrase}`,
    detail: hasConditions ? `Conditions apply · ${edgeText}` : edgeText,
    label: hasConditions ? `${label} (conditions apply)` : label,
    help: { articleId: helpArticleId, label: `What you can do on ${phrase}` },
  };
}

function describeNearBoundary(accessStatus) {
  const { label, phrase, hasConditions } = getAccessType(accessStatus.nearestAccessType);
  const conditionsText = hasConditions ? ' · Conditions apply' : '';
  const isMappedInside = accessStatus.accessTypes.length > 0;
  const accessText = isMappedInside
    ? `${label} here, edge ${formatEdgeOffset(accessStatus)}`
    : `${label} ${formatEdgeOffset(accessStatus)}`;
  return {
    tone: 'warning',
    icon: 'help',
    title: 'Too close to the edge to be sure',
    detail: accessText + conditionsText,
    label: isMappedInside ? `${label}, near its edge` : `Near the edge of ${phrase}`,
    help: { articleId: 'boundary-accuracy', label: 'How accurate are the boundaries?' },
  };
}

function describeOutside(accessStatus) {
  const nearestType = getAccessType(accessStatus.nearestAccessType);
  return {
    tone: 'danger',
    icon: 'close',
    title: 'No mapped public access here',
    detail: nearestType
      ? `Nearest is ${nearestType.phrase}, ${formatEdgeOffset(accessStatus)}`
      : `None within ${SEARCH_RADIUS_TEXT}`,
    label: 'No mapped public access',
    help: { articleId: 'private-and-maori-land', label: 'Asking for permission' },
  };
}

function describeNoData({ isPublished = true }) {
  const description = { tone: 'neutral', title: 'No access data for this spot' };
  return isPublished
    ? {
        ...description,
        icon: 'cloud-offline-outline',
        detail: 'Not on this phone. Download areas before you go',
        label: 'No access data on this phone',
        help: { articleId: 'download-a-region', label: 'Using maps without signal' },
      }
    : {
        ...description,
        icon: 'map-outline',
        detail: 'The published data doesn’t cover it',
        label: 'No access data',
        help: { articleId: 'data-sources', label: 'Where the data comes from' },
      };
}

const DESCRIBERS = {
  inside: describeInside,
  nearBoundary: describeNearBoundary,
  outside: describeOutside,
  noData: describeNoData,
  imprecise: () => ({
    tone: 'neutral',
    icon: 'radio-outline',
    title: 'Position too rough to check access',
    detail: 'Move to open sky and wait',
    label: 'Position too rough to check',
    help: { articleId: 'your-location', label: 'Getting a better position' },
  }),
  failed: () => ({
    tone: 'neutral',
    icon: 'alert-circle-outline',
    title: 'Couldn’t check access here',
    detail: 'The saved data couldn’t be read. Close the app and open it again',
    label: 'Couldn’t be checked',
    help: null,
  }),
  loading: () => ({
    tone: 'neutral',
    icon: 'hourglass-outline',
    title: 'Checking access…',
    detail: 'Reading the boundaries on this phone',
    label: 'Checking…',
    help: null,
  }),
};

/**
 * Returns `{ tone, icon, title, detail, label, help }` for a result of `useAccessStatus`.
 * `label` is a short field value; `help` is `{ articleId, label }` or `null`.
 */
export function describeAccessStatus(accessStatus, { isUserPosition = false } = {}) {
  return DESCRIBERS[accessStatus?.status ?? 'loading'](accessStatus, isUserPosition);
}
