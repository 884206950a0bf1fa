function getFirstVertex(coordinates) {
  return typeof coordinates[0] === 'number'
    ? coordinates.slice(0, 2)
    : getFirstVertex(coordinates[0]);
}

/**
 * Returns the position that Share and Save use: a point's own, otherwise where the user pressed,
 * otherwise the first vertex. A bbox centre is not used, because it can lie outside the feature.
 */
export function getFeatureCoordinates({ geometry }, pressedCoordinates) {
  const isPoint = geometry.type.endsWith('Point');
  return !isPoint && pressedCoordinates ? pressedCoordinates : getFirstVertex(geometry.coordinates);
}
