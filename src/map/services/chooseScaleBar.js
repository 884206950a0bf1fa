import { getMetresPerPoint } from '../../geo/tiles';

const MAX_BAR_WIDTH = 96;

/** Returns the `label` and `width` of the longest round distance that fits the scale bar. */
export function chooseScaleBar({ center, zoom }) {
  const metresPerPoint = getMetresPerPoint(center[1], zoom);
  const maxLengthM = metresPerPoint * MAX_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxLengthM);
  return {
    label: lengthM < 1000 ? `${lengthM} m` : `${lengthM / 1000} km`,
    width: Math.round(lengthM / metresPerPoint),
  };
}
