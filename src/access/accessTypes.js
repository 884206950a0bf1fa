/**
 * The access types in legend order. Where types overlap, the earlier one names the land.
 *
 * - `phrase` completes "You're on …".
 * - `hasConditions` marks the types whose terms vary by place.
 * - `uses` is general guidance per activity, with a `level` of usual, check or restricted.
 */
export const ACCESS_TYPES = [
  {
    id: 'conservationLand',
    label: 'Conservation land',
    phrase: 'conservation land',
    fill: '#12995A',
    outline: '#0A6B3D',
    isDashed: false,
    hasConditions: false,
    summary: 'Run by the Department of Conservation (DOC).',
    helpArticleId: 'conservation-land',
    uses: {
      walking: { level: 'usual', text: 'Generally open' },
      bikes: { level: 'check', text: 'Check with DOC' },
      dogs: { level: 'check', text: 'Check with DOC' },
      firearms: { level: 'check', text: 'Local rules. Hunting needs a permit' },
    },
  },
  {
    id: 'marginalStrip',
    label: 'Marginal strip',
    phrase: 'a marginal strip',
    fill: '#E8590C',
    outline: '#A83E05',
    isDashed: false,
    hasConditions: false,
    summary: 'Crown land along water, run by DOC. Strips made since 1990 move with the water.',
    helpArticleId: 'conservation-land',
    uses: {
      walking: { level: 'usual', text: 'Open' },
      bikes: { level: 'check', text: 'Check with DOC' },
      dogs: { level: 'check', text: 'Check with DOC' },
      firearms: { level: 'restricted', text: 'Carrying one needs a DOC permit' },
    },
  },
  {
    id: 'reserve',
    label: 'Reserve or park',
    phrase: 'a reserve or park',
    fill: '#F2C200',
    outline: '#8F7200',
    isDashed: false,
    hasConditions: true,
    summary: 'The body that runs a reserve or park may restrict access to it.',
    helpArticleId: 'reserves-and-easements',
    uses: {
      walking: { level: 'check', text: 'Unless the manager restricts it' },
      bikes: { level: 'check', text: 'Check with the manager' },
      dogs: { level: 'check', text: 'Check with the manager' },
      firearms: { level: 'check', text: 'Ask the manager first' },
    },
  },
  {
    id: 'esplanade',
    label: 'Esplanade',
    phrase: 'an esplanade',
    fill: '#00A6C7',
    outline: '#006B80',
    isDashed: false,
    hasConditions: true,
    summary:
      'About 20 m along water: a council reserve, or a strip over private land that moves with the water.',
    helpArticleId: 'reserves-and-easements',
    uses: {
      walking: { level: 'usual', text: 'Usually allowed' },
      bikes: { level: 'restricted', text: 'Not on most strips' },
      dogs: { level: 'restricted', text: 'Not on most strips' },
      firearms: { level: 'restricted', text: 'Not on most strips' },
    },
  },
  {
    id: 'easement',
    label: 'Easement',
    phrase: 'an easement',
    fill: '#E0338C',
    outline: '#A31560',
    isDashed: true,
    hasConditions: true,
    summary:
      'A right to cross someone else’s land, on its own terms. Forest easements may close at night or for safety.',
    helpArticleId: 'reserves-and-easements',
    uses: {
      walking: { level: 'check', text: 'On the easement’s terms' },
      bikes: { level: 'check', text: 'Only if its terms allow' },
      dogs: { level: 'check', text: 'Only if its terms allow' },
      firearms: { level: 'check', text: 'Only if its terms allow' },
    },
  },
  {
    id: 'legalRoad',
    label: 'Legal road',
    phrase: 'a legal road',
    fill: '#8B6BE8',
    outline: '#6344C0',
    isDashed: false,
    hasConditions: false,
    summary: 'Public land with a right to pass, by any means.',
    helpArticleId: 'legal-roads',
    uses: {
      walking: { level: 'usual', text: 'You may pass' },
      bikes: { level: 'usual', text: 'You may pass' },
      dogs: { level: 'usual', text: 'Keep them under control' },
      firearms: { level: 'check', text: 'A right to pass is not permission to shoot' },
    },
  },
  {
    id: 'unformedRoad',
    label: 'Unformed road',
    phrase: 'an unformed road',
    fill: '#4A1FB0',
    outline: '#35138A',
    isDashed: true,
    hasConditions: false,
    summary:
      'A “paper road”: the same rights as any legal road, but it may be unmarked or impassable.',
    helpArticleId: 'legal-roads',
    uses: {
      walking: { level: 'usual', text: 'You may pass' },
      bikes: { level: 'usual', text: 'You may pass, if the ground allows' },
      dogs: { level: 'usual', text: 'Keep them under control' },
      firearms: { level: 'check', text: 'A right to pass is not permission to shoot' },
    },
  },
  {
    id: 'other',
    label: 'Other access',
    phrase: 'other access land',
    fill: '#6B7280',
    outline: '#454B57',
    isDashed: false,
    hasConditions: true,
    summary: 'Another kind of public access. Check with whoever manages it.',
    helpArticleId: 'reserves-and-easements',
    uses: {
      walking: { level: 'check', text: 'Check with the manager' },
      bikes: { level: 'check', text: 'Check with the manager' },
      dogs: { level: 'check', text: 'Check with the manager' },
      firearms: { level: 'check', text: 'Ask the manager first' },
    },
  },
];

export const ACCESS_TYPE_IDS = ACCESS_TYPES.map((accessType) => accessType.id);

/** Returns the access type with `id`, or `undefined`: an unknown type is not public access. */
export function getAccessType(id) {
  return ACCESS_TYPES.find((accessType) => accessType.id === id);
}

/** Keeps the features whose `properties.accessType` is a known access type. */
export function filterAccessFeatures(features) {
  return features.filter((feature) => ACCESS_TYPE_IDS.includes(feature.properties?.accessType));
}

/** Returns the distinct access type ids of `features`, in the order of `ACCESS_TYPES`. */
export function listAccessTypeIds(features) {
  return ACCESS_TYPE_IDS.filter((id) =>
    features.some((feature) => feature.properties.accessType === id),
  );
}
