import { ARROW_HEAD_LENGTH } from '../annotationStyles';

const ARROW_HEAD_ANGLE = Math.PI / 6;

// Curves through the midpoints, with the samples as control points, smooth a coarse stroke.
function formatPenPath(points) {
  const curves = points.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = points[index];
    return `Q${previousX},${previousY} ${(previousX + x) / 2},${(previousY + y) / 2}`;
  });
  return `M${points[0]} ${curves.join(' ')} L${points.at(-1)}`;
}

function formatArrowPath([start, end]) {
  const angle = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const [leftBarb, rightBarb] = [angle - ARROW_HEAD_ANGLE, angle + ARROW_HEAD_ANGLE].map(
    (barbAngle) => [
      end[0] - ARROW_HEAD_LENGTH * Math.cos(barbAngle),
      end[1] - ARROW_HEAD_LENGTH * Math.sin(barbAngle),
    ],
  );
  return `M${start} L${end} M${leftBarb} L${end} L${rightBarb}`;
}

/** Returns the SVG path data of a pen stroke or an arrow. */
export function formatAnnotationPath({ type, points }) {
  return type === 'arrow' ? formatArrowPath(points) : formatPenPath(points);
}
