export const BASEMAP_THUMBNAILS = {
  topographic: require('../../assets/basemaps/topographic.png'),
  default: require('../../assets/basemaps/default.png'),
  relief: require('../../assets/basemaps/relief.png'),
  imagery: require('../../assets/basemaps/imagery.png'),
  imageryLabels: require('../../assets/basemaps/imageryLabels.png'),
};
