import {
  createLine,
  createPosition,
  createRectangleParcel,
} from '../../../dev/testing/createTestGeometry';
import { measureLineLengthM } from '../../geo/measure';
import { checkRouteAccess } from './checkRouteAccess';
import { classifyRouteAccess } from './classifyRouteAccess';

const WEST_PARCEL = createRectangleParcel([-500, -500, 0, 500]);

function createEastwardLine(eastPositionsM, northM = 0) {
  return createLine(eastPositionsM.map((eastM) => [eastM, northM]));
}

function listStretches(route) {
  return classifyRouteAccess(route).stretches.map(({ status, lengthM }) => [
    status,
    Math.round(lengthM),
  ]);
}

describe('classifyRouteAccess', () => {
  test('splits a line where it leaves access land and 20 m beyond', () => {
    const lines = [createEastwardLine([-100, 100])];

    expect(listStretches({ lines, features: [WEST_PARCEL] })).toEqual([
      ['access', 100],
      ['nearEdge', 20],
      ['none', 80],
    ]);
  });

  test('classifies a line beside access land as near the edge', () => {
    const lines = [createEastwardLine([-200, -100], 515)];

    expect(listStretches({ lines, features: [WEST_PARCEL] })).toEqual([['nearEdge', 100]]);
  });

  test('totals the length by access type', () => {
    const features = [WEST_PARCEL, createRectangleParcel([0, -10, 500, 10], 'legalRoad')];

    const result = classifyRouteAccess({ lines: [createEastwardLine([-100, 50])], features });

    expect(result.lengthByAccessType).toEqual({
      conservationLand: expect.closeTo(100, 0),
      legalRoad: expect.closeTo(50, 0),
    });
  });

  test('counts overlapping parcels once', () => {
    const features = [WEST_PARCEL, createRectangleParcel([-80, -10, -20, 10], 'easement')];

    expect(listStretches({ lines: [createEastwardLine([-100, -10])], features })).toEqual([
      ['access', 90],
    ]);
  });

  test('closes a gap under 4 m between parcels', () => {
    const features = [WEST_PARCEL, createRectangleParcel([3, -500, 500, 500])];

    expect(listStretches({ lines: [createEastwardLine([-50, 50])], features })).toEqual([
      ['access', 100],
    ]);
  });

  test('classifies a stretch with missing data as unknown, even on a stored parcel', () => {
    const lines = [createEastwardLine([-200, -100])];
    const missingBboxes = [[...createPosition(-130, -50), ...createPosition(0, 50)]];

    expect(listStretches({ lines, features: [WEST_PARCEL], missingBboxes })).toEqual([
      ['access', 70],
      ['unknown', 30],
    ]);
  });

  test('does not join separate lines', () => {
    const lines = [createEastwardLine([-400, -300]), createEastwardLine([-100, -50])];

    expect(listStretches({ lines, features: [WEST_PARCEL] })).toEqual([
      ['access', 100],
      ['access', 50],
    ]);
  });

  test('keeps the vertices of the line in its stretch', () => {
    const line = createEastwardLine([-300, -200, -100]);

    const { stretches } = classifyRouteAccess({ lines: [line], features: [WEST_PARCEL] });

    expect(stretches[0].coordinates).toEqual(line);
  });

  test('accounts for the whole length of a long segment', () => {
    const line = createEastwardLine([-30000, 30000]);

    const { lengthByStatus } = classifyRouteAccess({ lines: [line], features: [WEST_PARCEL] });

    const { access, nearEdge, none } = lengthByStatus;
    expect(access + nearEdge + none).toBeCloseTo(measureLineLengthM(line), 1);
  });

  test('returns no stretches for lines without length', () => {
    const lines = [[], createEastwardLine([0]), createEastwardLine([5, 5])];

    expect(listStretches({ lines, features: [WEST_PARCEL] })).toEqual([]);
  });
});

describe('checkRouteAccess', () => {
  const lines = [createEastwardLine(Array.from({ length: 400 }, (_, index) => index * 2 - 401))];

  function createLayers({ isComplete = true } = {}) {
    return {
      queryDetail: jest.fn(async (layerId, bbox) => ({
        features: [WEST_PARCEL],
        missingBboxes: isComplete ? [] : [bbox],
        isComplete,
      })),
      requestDetail: jest.fn(),
    };
  }

  test('gives the same result in chunks as in one pass', async () => {
    expect(await checkRouteAccess(createLayers(), lines)).toEqual(
      classifyRouteAccess({ lines, features: [WEST_PARCEL] }),
    );
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await checkRouteAccess(createLayers(), lines, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([126 / 400, 251 / 400, 376 / 400, 1]);
  });

  test('rejects when the signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(checkRouteAccess(createLayers(), lines, options)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  test('requests missing data only for the first 100 km', async () => {
    const layers = createLayers({ isComplete: false });

    await checkRouteAccess(layers, [createEastwardLine([0, 250000])]);

    const [, lastBbox] = layers.requestDetail.mock.lastCall;
    expect(lastBbox[0]).toBeLessThan(createPosition(101000, 0)[0]);
  });
});
