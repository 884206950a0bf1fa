import { createTestServices } from '../dev/testing/createTestServices';
import { createProviderClient } from '../src/basemaps/services/createProviderClient';
import { createElevationModule } from '../src/elevation/createElevationModule';
import { listLines, measureLengthM } from '../src/geo/measure';
import { readDataJson, readDetailFeatures, startProvider } from './checkEnvironment';

const WALK_COUNT_PER_KIND = 10;

let provider;
let elevation;

beforeAll(async () => {
  provider = await startProvider();
  const services = createTestServices({ config: provider });
  elevation = createElevationModule({ services, basemaps: createProviderClient(services) });
});
afterAll(() => provider.stop());

function listWalks(isMultiPart) {
  const walks = readDataJson('tracks/doc-walks.geojson.gz').features.filter(
    ({ geometry }) => geometry && listLines(geometry).length > 1 === isMultiPart,
  );
  const stride = Math.floor(walks.length / WALK_COUNT_PER_KIND);
  return Array.from({ length: WALK_COUNT_PER_KIND }, (_, index) => walks[index * stride]).map(
    ({ properties, geometry }) => [properties.name, geometry],
  );
}

test.each([...listWalks(false), ...listWalks(true)])(
  'the profile of %s ends within 2 percent of its length',
  async (name, geometry) => {
    const { samples } = await elevation.loadProfile(name, geometry);

    expect(Math.abs(samples.at(-1).distM / measureLengthM(geometry) - 1)).toBeLessThan(0.02);
  },
);

test('the longest stretch of Te Araroa completes with progress', async () => {
  const [{ geometry, properties }] = readDetailFeatures('tracks')
    .filter((track) => track.properties.category === 'nationalTrail')
    .sort((first, second) => second.properties.lengthM - first.properties.lengthM);
  const onProgress = jest.fn();

  const { samples } = await elevation.loadProfile(properties.title, geometry, { onProgress });

  expect(samples.at(-1).distM).toBeGreaterThan(300000);
  expect(onProgress.mock.calls.length).toBeGreaterThan(20);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});
