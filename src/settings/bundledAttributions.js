/** The credits that do not come from the manifest, by section. */
export const BUNDLED_ATTRIBUTIONS = [
  {
    title: 'Basemaps and heights',
    credits: [
      {
        name: 'Maps, imagery, relief and heights',
        attribution: 'LINZ Basemaps, from Toitū Te Whenua Land Information New Zealand',
        licence: 'CC BY 4.0',
      },
      {
        name: 'Outline of New Zealand',
        attribution: 'Natural Earth',
        licence: 'Public domain',
      },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      {
        name: 'Inter',
        attribution: 'The Inter Project Authors',
        licence: 'SIL Open Font License 1.1',
      },
      { name: 'Ionicons', attribution: 'Ionic', licence: 'MIT License' },
      {
        name: 'Material Design Icons',
        attribution: 'Pictogrammers',
        licence: 'Apache License 2.0',
      },
    ],
  },
  {
    title: 'Built on',
    credits: [
      {
        name: 'MapLibre Native',
        attribution: 'MapLibre contributors and Mapbox',
        licence: 'BSD 2-Clause License',
      },
      { name: 'Skia', attribution: 'Google', licence: 'BSD 3-Clause License' },
      { name: 'Hermes', attribution: 'Meta Platforms', licence: 'MIT License' },
      { name: 'SQLite', attribution: 'The SQLite developers', licence: 'Public domain' },
    ],
  },
];
