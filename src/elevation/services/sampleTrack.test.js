import { measureLengthM } from '../../geo/measure';
import { sampleTrack } from './sampleTrack';

const createLine = (...latitudes) => latitudes.map((latitude) => [176, latitude]);
const createTrack = (...lines) => ({ type: 'MultiLineString', coordinates: lines });

test('samples a short track every 25 m and at its end', () => {
  const track = createTrack(createLine(-40, -40.0006));

  const distances = sampleTrack(track).map(({ distM }) => distM);

  expect(distances).toEqual([0, 25, 50, measureLengthM(track)]);
});

test('samples a long track at 200 points', () => {
  expect(sampleTrack(createTrack(createLine(-40, -41)))).toHaveLength(200);
});

test('orders shuffled and reversed parts end to end', () => {
  const parts = [createLine(-40.01, -40.02), createLine(-40.03, -40.02), createLine(-40, -40.01)];

  const latitudes = sampleTrack(createTrack(...parts)).map(({ coordinates }) => coordinates[1]);

  expect(latitudes).toEqual([...latitudes].sort((first, second) => second - first));
});

test('adds no distance for a gap between parts', () => {
  const samples = sampleTrack(createTrack(createLine(-40, -40.01), createLine(-40.1, -40.11)));

  expect(samples.at(-1).distM).toBeCloseTo(2224, 0);
});

test('marks only the first sample after a gap', () => {
  const samples = sampleTrack(createTrack(createLine(-40, -40.01), createLine(-40.1, -40.11)));

  const markedLatitudes = samples
    .filter((sample) => sample.isAfterGap)
    .map((sample) => sample.coordinates[1]);

  expect(markedLatitudes).toEqual([expect.closeTo(-40.1, 3)]);
});
