import { NEW_ZEALAND_BBOX } from '../../dev/testing/createTestGeometry';
import { createTestServices, restartTestServices } from '../../dev/testing/createTestServices';
import { containsBbox } from '../geo/bbox';
import { createMapModule } from './createMapModule';
import { PRESS_RANK } from './services/findPressCandidates';

const createCandidate = (key, rank) => ({ key, rank, open: jest.fn() });

async function pressCandidates(candidates) {
  const map = await createMapModule({ services: createTestServices() });
  map.setView({ queryFeatures: async () => [{}] });
  map.addPressTarget({ layerIds: ['layer'], getCandidates: () => candidates });
  await map.handlePress({ coordinates: [176, -40], point: [100, 100] });
  return map;
}

test('opens on the whole country on a fresh install', async () => {
  const map = await createMapModule({ services: createTestServices() });

  expect(containsBbox(map.store.getState().viewport.bbox, NEW_ZEALAND_BBOX)).toBe(true);
});

test('reopens at the last view', async () => {
  const services = createTestServices();
  const camera = { center: [-176.5, -43.9], zoom: 11 };
  (await createMapModule({ services })).handleViewportChange(camera);

  const map = await createMapModule({ services: restartTestServices(services) });

  expect(map.store.getState().viewport).toMatchObject(camera);
});

test('opens a point that lies on a line and an area', async () => {
  const point = createCandidate('hut', PRESS_RANK.point);

  await pressCandidates([
    createCandidate('park', PRESS_RANK.area),
    point,
    createCandidate('track', PRESS_RANK.line),
  ]);

  expect(point.open).toHaveBeenCalled();
});

test('lets the user choose between overlapping areas', async () => {
  const candidates = ['park', 'road'].map((key) => createCandidate(key, PRESS_RANK.area));

  const map = await pressCandidates(candidates);

  expect(map.store.getState().sheet).toMatchObject({ type: 'chooser', params: { candidates } });
});
