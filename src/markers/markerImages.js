/** The images that map layers can name, rendered by `npm run generate:markers`. */
export const MARKER_IMAGES = {
  boatRamp: require('../../assets/markers/boatRamp.png'),
  both: require('../../assets/markers/both.png'),
  'campsite-closed': require('../../assets/markers/campsite-closed.png'),
  campsite: require('../../assets/markers/campsite.png'),
  climbing: require('../../assets/markers/climbing.png'),
  coast: require('../../assets/markers/coast.png'),
  fishing: require('../../assets/markers/fishing.png'),
  'hatch-permitted': require('../../assets/markers/hatch-permitted.png'),
  'hatch-prohibited': require('../../assets/markers/hatch-prohibited.png'),
  'hatch-restricted': require('../../assets/markers/hatch-restricted.png'),
  headingCone: require('../../assets/markers/headingCone.png'),
  hunting: require('../../assets/markers/hunting.png'),
  'hut-closed': require('../../assets/markers/hut-closed.png'),
  hut: require('../../assets/markers/hut.png'),
  lake: require('../../assets/markers/lake.png'),
  mountainBiking: require('../../assets/markers/mountainBiking.png'),
  other: require('../../assets/markers/other.png'),
  picnic: require('../../assets/markers/picnic.png'),
  pin: require('../../assets/markers/pin.png'),
  river: require('../../assets/markers/river.png'),
  swimming: require('../../assets/markers/swimming.png'),
  viewpoint: require('../../assets/markers/viewpoint.png'),
  'waypoint-alert': require('../../assets/markers/waypoint-alert.png'),
  'waypoint-binoculars': require('../../assets/markers/waypoint-binoculars.png'),
  'waypoint-car': require('../../assets/markers/waypoint-car.png'),
  'waypoint-fish': require('../../assets/markers/waypoint-fish.png'),
  'waypoint-flag': require('../../assets/markers/waypoint-flag.png'),
  'waypoint-paw': require('../../assets/markers/waypoint-paw.png'),
  'waypoint-tent': require('../../assets/markers/waypoint-tent.png'),
  'waypoint-water': require('../../assets/markers/waypoint-water.png'),
};

/** Returns the `images` of a map source that draws `imageIds`. */
export function pickMarkerImages(imageIds) {
  return Object.fromEntries(imageIds.map((imageId) => [imageId, MARKER_IMAGES[imageId]]));
}
