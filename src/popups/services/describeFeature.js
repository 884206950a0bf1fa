import { isWebUrl } from '../../fileStore/isWebUrl';
import { capitalize } from '../../format/capitalize';
import { formatArea, formatCount, formatDistance } from '../../format/formatQuantity';
import {
  BLOCK_TYPES,
  isHuntingArea,
  listAreaNotices,
  POINT_NOTICE,
} from '../../huntFish/services/huntingRules';
import { getMarkerId } from '../../markers/getMarkerId';
import { MARKER_STYLES } from '../../markers/markerStyles';
import { getTrackNetworkLabel } from '../../recreation/trackStyles';
import { identifyFeature } from './identifyFeature';
import { listHelpLinks } from './listHelpLinks';

const QUANTITY_FORMATTERS = { areaM2: formatArea, lengthM: formatDistance };
const ACTIVITY_TAGS = { hunting: ['Hunting'], fishing: ['Fishing'], both: ['Fishing', 'Hunting'] };

// The fields that a layer shows as tags under the title, and therefore not as rows.
const TAG_FIELDS = { huts: ['grade', 'bunks', 'sites'], tracks: ['grade', 'lengthM'] };
const COUNT_NOUNS = { bunks: 'bunk', sites: 'site' };

function formatQuantity(field, value) {
  if (QUANTITY_FORMATTERS[field]) return QUANTITY_FORMATTERS[field](value);
  if (COUNT_NOUNS[field]) return value > 0 ? formatCount(value, COUNT_NOUNS[field]) : '';
  return String(value);
}

function formatList(field, items) {
  // Facilities are phrases with commas of their own, so they are legible only one to a line.
  return field === 'facilities' ? items.map(capitalize).join('\n') : capitalize(items.join(', '));
}

/** Returns the display text of a property, or an empty string when there is nothing to show. */
function formatValue(field, value) {
  if (Array.isArray(value)) return formatList(field, value);
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return typeof value === 'number' ? formatQuantity(field, value) : '';
}

function listKindTags(layerId, properties) {
  if (layerId === 'publicAccess') return [];
  if (layerId === 'tracks') return [getTrackNetworkLabel(properties)];
  if (isHuntingArea(layerId, properties)) {
    return [properties.huntingStatus === 'prohibited' ? 'No-hunting area' : 'Hunting area'];
  }
  if (layerId === 'huntFish') return ACTIVITY_TAGS[properties.category] ?? [];

  const { label } = MARKER_STYLES[getMarkerId(layerId, { category: properties.category })];
  // A grade such as "Serviced hut" already names the kind.
  return formatValue('grade', properties.grade).toLowerCase().includes(label.toLowerCase())
    ? []
    : [label];
}

function listNotices(layerId, properties) {
  if (isHuntingArea(layerId, properties)) return listAreaNotices(properties);
  return layerId === 'huntFish' ? [POINT_NOTICE] : [];
}

function listRows(layer, properties) {
  const tagFields = TAG_FIELDS[layer.id] ?? [];
  const fieldRows = Object.entries(layer.fieldLabels)
    .filter(([field]) => !tagFields.includes(field))
    .map(([field, label]) => ({ label, value: formatValue(field, properties[field]) }));
  const blockTypeRow = { label: 'Block type', value: BLOCK_TYPES[properties.blockType]?.label };
  return [blockTypeRow, ...fieldRows].filter((row) => row.value);
}

function listPhotos({ photoUrls = [], photoCredits = [] }) {
  return photoUrls
    .map((url, index) => ({ url, credit: photoCredits[index] || null }))
    .filter(({ url }, index) => isWebUrl(url) && photoUrls.indexOf(url) === index);
}

/** Returns everything that the pop-up says about a feature of `layer`, as display text. */
export function describeFeature(layer, properties) {
  const fieldTags = (TAG_FIELDS[layer.id] ?? []).map((field) =>
    formatValue(field, properties[field]),
  );
  return {
    title: identifyFeature(layer.id, properties).title,
    isClosed: Boolean(properties.isClosed),
    tags: [...new Set([...listKindTags(layer.id, properties), ...fieldTags])].filter(Boolean),
    description: formatValue('description', properties.description),
    notices: listNotices(layer.id, properties),
    rows: listRows(layer, properties),
    photos: listPhotos(properties),
    webUrl: isWebUrl(properties.webUrl) ? properties.webUrl : null,
    helpLinks: listHelpLinks(layer.id, properties),
    sourceLine: [`Source: ${layer.sourceBody}`, layer.regionOnly].filter(Boolean).join(' · '),
  };
}
