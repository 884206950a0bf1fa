import CheapRuler from 'cheap-ruler';

const JOIN_TOLERANCE_M = 25;

const getLastPosition = (line) => line[line.length - 1];

/** Returns the shortest attachment of one of `parts` to either end of the `chain` of parts. */
function findNearestAttachment(chain, parts, ruler) {
  const head = chain[0][0];
  const tail = getLastPosition(getLastPosition(chain));
  let nearest = { gapM: Infinity };
  const considerAttachment = (index, from, to, isAppended, isReversed) => {
    const gapM = ruler.distance(from, to);
    if (gapM < nearest.gapM) nearest = { gapM, index, isAppended, isReversed };
  };
  parts.forEach((part, index) => {
    considerAttachment(index, tail, part[0], true, false);
    considerAttachment(index, head, getLastPosition(part), false, false);
    considerAttachment(index, tail, getLastPosition(part), true, true);
    considerAttachment(index, head, part[0], false, true);
  });
  return nearest;
}

/**
 * Orders and orients the parts of a track so that each starts nearest to where the last one ended.
 * The first part keeps its direction. Returns `{ positions, isAfterGap }` for each part.
 */
export function orderLineParts(lines) {
  const [firstPart, ...remainingParts] = lines;
  const ruler = new CheapRuler(firstPart[0][1], 'meters');
  const chain = [firstPart];
  while (remainingParts.length > 0) {
    const { index, isAppended, isReversed } = findNearestAttachment(chain, remainingParts, ruler);
    const [part] = remainingParts.splice(index, 1);
    const orientedPart = isReversed ? [...part].reverse() : part;
    if (isAppended) chain.push(orientedPart);
    else chain.unshift(orientedPart);
  }
  return chain.map((positions, index) => ({
    positions,
    isAfterGap:
      index > 0 &&
      ruler.distance(getLastPosition(chain[index - 1]), positions[0]) > JOIN_TOLERANCE_M,
  }));
}
