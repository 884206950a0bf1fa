import { projectToOffset } from '../../geo/tiles';
import { getCameraForTarget } from './getCameraForTarget';

const CONTEXT = {
  viewport: { center: [176, -40], zoom: 12 },
  size: { width: 400, height: 800 },
  padding: { top: 0, right: 0, bottom: 400, left: 0 },
};

test('centres a point in the area above the sheet', () => {
  const camera = getCameraForTarget({ coordinates: [175, -41] }, CONTEXT);

  expect(projectToOffset([175, -41], camera)).toEqual([expect.closeTo(0), expect.closeTo(-200)]);
});

test('does not move for a tapped point that is still visible', () => {
  const target = { coordinates: [176, -39.99], isOnlyIfHidden: true };

  expect(getCameraForTarget(target, CONTEXT)).toBeNull();
});

test('fits a tall bbox between the top edge and the sheet', () => {
  const camera = getCameraForTarget({ bbox: [176, -41, 176.1, -40] }, CONTEXT);

  const edgeOffsets = [-40, -41].map((latitude) => projectToOffset([176, latitude], camera)[1]);
  expect(edgeOffsets).toEqual([expect.closeTo(-400), expect.closeTo(0)]);
});

test('limits the zoom for a bbox with no area', () => {
  expect(getCameraForTarget({ bbox: [176, -40, 176, -40] }, CONTEXT).zoom).toBe(15);
});
