import { createPosition } from '../../dev/testing/createTestGeometry';
import { createTestServices } from '../../dev/testing/createTestServices';
import { createMapModule } from '../map/createMapModule';
import { createLocationModule } from './createLocationModule';

const POSITION = createPosition(0, 0);

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startLocation(services = createTestServices()) {
  const map = await createMapModule({ services });
  const location = await createLocationModule({ services, map });
  map.store.setState({ isVisible: true });
  location.start();
  await flushPromises();
  return {
    services,
    map,
    location,
    phone: services.location,
    getState: location.store.getState,
    async setVisible(isVisible) {
      map.store.setState({ isVisible });
      await flushPromises();
    },
  };
}

async function startWithFix() {
  const context = await startLocation();
  context.phone.setPosition(POSITION);
  await context.location.locate();
  await flushPromises();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('permission', () => {
  test('is not requested before Locate', async () => {
    const { phone } = await startLocation();

    expect(phone.state.promptCount).toBe(0);
  });

  test.each([
    ['denied', { promptAnswer: 'denied' }],
    ['servicesOff', { isServiceEnabled: false }],
    ['searching', {}],
  ])('Locate leads to %s on a phone with %j', async (expectedStatus, phoneState) => {
    const { phone, location, getState } = await startLocation();
    phone.configure(phoneState);

    await location.locate();

    expect(getState().status).toBe(expectedStatus);
  });

  test('reports a location service that rejects as failed', async () => {
    const { phone, location, getState } = await startLocation();
    jest.spyOn(phone, 'getPermission').mockRejectedValue(new Error('Service unavailable.'));

    await location.locate();

    expect(getState().status).toBe('failed');
  });

  test('starts on return from granting it in Settings', async () => {
    const { phone, location, getState, setVisible } = await startLocation();
    phone.configure({ promptAnswer: 'denied' });
    await location.locate();

    await setVisible(false);
    phone.configure({ status: 'granted' });
    await setVisible(true);

    expect(getState().status).toBe('searching');
  });

  test('discards the fix when location services are turned off', async () => {
    const { phone, getState } = await startWithFix();

    phone.configure({ isServiceEnabled: false });
    phone.emitError(new Error('Provider disabled.'));
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'servicesOff', fix: null });
  });
});

describe('fix age', () => {
  test.each([
    [59999, 'current'],
    [60000, 'stale'],
  ])('a fix aged %d ms is %s', async (ageMs, expectedStatus) => {
    const { getState } = await startWithFix();

    await jest.advanceTimersByTimeAsync(ageMs);

    expect(getState().status).toBe(expectedStatus);
  });

  test('a cached fix that arrives old is stale', async () => {
    const { phone, getState } = await startWithFix();

    phone.setPosition(POSITION, { timestamp: Date.now() - 120000 });

    expect(getState().status).toBe('stale');
  });

  test('a fix dated in the future is stale 60 s after it arrives', async () => {
    const { phone, getState } = await startWithFix();

    phone.setPosition(POSITION, { timestamp: Date.now() + 3600000 });
    await jest.advanceTimersByTimeAsync(60000);

    expect(getState().status).toBe('stale');
  });

  test('a fix is stale as soon as the app returns from a long suspension', async () => {
    const { map, getState, setVisible } = await startWithFix();
    await setVisible(false);

    jest.setSystemTime(Date.now() + 600000);
    map.store.setState({ isVisible: true });

    expect(getState().status).toBe('stale');
  });
});

describe('sensors', () => {
  test('stop while the map is not visible', async () => {
    const { phone, setVisible } = await startWithFix();

    await setVisible(false);

    expect(phone.getWatcherCount()).toBe(0);
  });

  test('run once each after overlapping starts', async () => {
    const { phone, location } = await startLocation();

    await Promise.all([location.locate(), location.locate(), location.locate()]);
    await flushPromises();

    expect(phone.getWatcherCount()).toBe(2);
  });

  test('stop when location is turned off', async () => {
    const { phone, location } = await startWithFix();

    location.turnOff();

    expect(phone.getWatcherCount()).toBe(0);
  });

  test('give a position on a phone without a compass', async () => {
    const { phone, location, getState } = await startLocation();
    jest.spyOn(phone, 'watchHeading').mockRejectedValue(new Error('No compass.'));
    phone.setPosition(POSITION);

    await location.locate();
    await flushPromises();

    expect(getState()).toMatchObject({ status: 'current', headingDeg: null });
  });

  test('resume on the next launch without moving the map', async () => {
    const { services } = await startWithFix();

    const { map, getState } = await startLocation(services);

    expect([getState().status, map.store.getState().cameraTarget]).toEqual(['current', null]);
  });
});

describe('follow mode', () => {
  test('centres each new position at zoom 14', async () => {
    const { phone, map } = await startWithFix();
    const coordinates = createPosition(100, 0);

    phone.setPosition(coordinates);

    expect(map.store.getState().cameraTarget).toEqual({ coordinates, zoom: 14 });
  });

  test('ignores a movement within GPS noise', async () => {
    const { phone, map } = await startWithFix();

    phone.setPosition(createPosition(3, 0));

    expect(map.store.getState().cameraTarget.coordinates).toBe(POSITION);
  });

  test.each([
    ['the user pans', (map) => map.handleViewportMove({ isUserGesture: true })],
    ['the app shows another place', (map) => map.showPoint(createPosition(900, 0))],
    ['a tool opens', (map) => map.setTool('measure')],
    ['a pop-up opens', (map) => map.openSheet('feature')],
  ])('ends when %s', async (_, changeMap) => {
    const { map, location } = await startWithFix();

    changeMap(map);

    expect(location.followStore.getState().isFollowing).toBe(false);
  });
});
