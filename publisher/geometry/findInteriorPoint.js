/** Returns the midpoint of the widest span of the polygon along the middle latitude of `bbox`. */
export function findInteriorPoint(rings, bbox) {
  const latitude = (bbox[1] + bbox[3]) / 2;
  const crossings = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const [[x1, y1], [x2, y2]] = [ring[index - 1], ring[index]];
      if (y1 > latitude !== y2 > latitude) {
        crossings.push(x1 + ((latitude - y1) / (y2 - y1)) * (x2 - x1));
      }
    }
  }
  crossings.sort((first, second) => first - second);

  const getSpanWidth = (index) => crossings[index + 1] - crossings[index];
  let widestIndex = 0;
  for (let index = 2; index < crossings.length; index += 2) {
    if (getSpanWidth(index) > getSpanWidth(widestIndex)) widestIndex = index;
  }
  return [crossings[widestIndex] + getSpanWidth(widestIndex) / 2, latitude];
}
