const COMMON_FIELD_LABELS = { locality: 'Location', manager: 'Managed by' };

/**
 * The built-in description of each layer, in the order of the Layers panel. The manifest may
 * override `name`, `sourceBody`, `regionOnly` and entries of `fieldLabels`.
 * `fieldLabels` maps a feature property to its pop-up label, in display order.
 */
export const LAYER_DEFINITIONS = [
  {
    id: 'publicAccess',
    name: 'Public access areas',
    chipLabel: 'Access',
    icon: 'mci:texture-box',
    color: '#12995A',
    sourceBody: 'Herenga ā Nuku',
    regionOnly: null,
    fieldLabels: {
      agencyType: 'Type',
      purpose: 'Purpose',
      ...COMMON_FIELD_LABELS,
      areaM2: 'Area',
      legalDescription: 'Legal description',
    },
  },
  {
    id: 'huntFish',
    name: 'Hunting and fishing',
    chipLabel: 'Hunt & fish',
    icon: 'mci:fish',
    color: '#B8470B',
    sourceBody: 'DOC, Fish & Game',
    regionOnly: null,
    fieldLabels: {
      species: 'Species',
      permits: 'You need',
      season: 'Season',
      access: 'Getting there',
      dogs: 'Dogs',
      permitArea: 'Permit area',
      areaM2: 'Area',
      ...COMMON_FIELD_LABELS,
    },
  },
  {
    id: 'huts',
    name: 'Huts and campsites',
    chipLabel: 'Huts',
    icon: 'mci:home-variant',
    color: '#7A4B1F',
    sourceBody: 'Department of Conservation',
    regionOnly: null,
    fieldLabels: {
      grade: 'Type',
      bunks: 'Bunks',
      sites: 'Sites',
      facilities: 'Facilities',
      booking: 'Booking',
      activities: 'Activities',
      access: 'Getting there',
      dogs: 'Dogs',
      ...COMMON_FIELD_LABELS,
    },
  },
  {
    id: 'tracks',
    name: 'Tracks and trails',
    chipLabel: 'Tracks',
    icon: 'mci:hiking',
    color: '#374151',
    sourceBody: 'DOC, Te Araroa, councils',
    regionOnly: null,
    fieldLabels: {
      lengthM: 'Length',
      grade: 'Grade',
      time: 'Time',
      bikes: 'Bikes',
      horses: 'Horses',
      vehicles: 'Vehicles',
      dogs: 'Dogs',
      conditions: 'Conditions',
      ...COMMON_FIELD_LABELS,
    },
  },
  {
    id: 'riverCoast',
    name: 'River and coastal access',
    chipLabel: 'River & coast',
    icon: 'mci:waves',
    color: '#0B7BA6',
    sourceBody: 'Regional council',
    regionOnly: 'One region only',
    fieldLabels: { access: 'Access', facilities: 'Facilities', ...COMMON_FIELD_LABELS },
  },
  {
    id: 'recSpots',
    name: 'Recreation spots',
    chipLabel: 'Recreation',
    icon: 'mci:binoculars',
    color: '#5B3FB5',
    sourceBody: 'DOC, councils',
    regionOnly: null,
    fieldLabels: { facilities: 'Facilities', ...COMMON_FIELD_LABELS },
  },
];

export const LAYER_IDS = LAYER_DEFINITIONS.map((definition) => definition.id);

export function getLayerDefinition(layerId) {
  return LAYER_DEFINITIONS.find((definition) => definition.id === layerId);
}
