/** The buttons of the map's toolbar, in order. Help lists them with their `description`. */
export const MAP_TOOLS = [
  {
    id: 'layers',
    icon: 'layers-outline',
    label: 'Layers',
    description: 'Choose what is drawn, and see the legend',
  },
  {
    id: 'basemap',
    icon: 'map-outline',
    label: 'Basemap',
    description: 'Switch between topo and aerial photos',
  },
  {
    id: 'measure',
    icon: 'mci:ruler',
    label: 'Measure',
    description: 'Draw a route and check its access',
  },
  {
    id: 'screenshot',
    icon: 'camera-outline',
    label: 'Screenshot',
    description: 'Mark up the map and share it',
  },
];
