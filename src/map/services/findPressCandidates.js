/** A lower rank takes priority: clusters over points, points over lines, and lines over areas. */
export const PRESS_RANK = { cluster: 0, point: 1, line: 2, area: 3 };

const PRESS_RADIUS = 12;

/** Returns the best-ranked candidates that `pressTargets` offer within a fingertip of `event`. */
export async function findPressCandidates(view, pressTargets, event) {
  const [x, y] = event.point;
  const pressBox = [
    [x - PRESS_RADIUS, y - PRESS_RADIUS],
    [x + PRESS_RADIUS, y + PRESS_RADIUS],
  ];
  const candidateLists = await Promise.all(
    pressTargets.map(async ({ layerIds, getCandidates }) => {
      const features = await view.queryFeatures(pressBox, layerIds);
      return features.length > 0 ? getCandidates(features, event) : [];
    }),
  );
  const candidatesByKey = new Map(candidateLists.flat().map((item) => [item.key, item]));
  const candidates = [...candidatesByKey.values()];
  const bestRank = Math.min(...candidates.map(({ rank }) => rank));
  return candidates.filter(({ rank }) => rank === bestRank);
}
