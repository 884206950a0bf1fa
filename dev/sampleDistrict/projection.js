// The district is drawn in positions `[x, y]`: kilometres east and north of its centre.

export const DISTRICT_CENTER = [176.28, -40.66];

const KILOMETRES_PER_DEGREE = [84.352, 111.195];

/** Returns the `[lon, lat]` of a district position, to 6 decimal places. */
export function convertToCoordinates(position) {
  return position.map((kilometres, axis) => {
    const degrees = DISTRICT_CENTER[axis] + kilometres / KILOMETRES_PER_DEGREE[axis];
    return Math.round(degrees * 1e6) / 1e6;
  });
}

export function convertToDistrictPosition(coordinates) {
  return coordinates.map(
    (degrees, axis) => (degrees - DISTRICT_CENTER[axis]) * KILOMETRES_PER_DEGREE[axis],
  );
}

export function convertToBbox(minX, minY, maxX, maxY) {
  return [...convertToCoordinates([minX, minY]), ...convertToCoordinates([maxX, maxY])];
}
