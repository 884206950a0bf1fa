import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore } from '../../../dev/testing/createFakeFileStore';
import { createPosition, createRectangleParcel } from '../../../dev/testing/createTestGeometry';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import AccessStatusCard from './AccessStatusCard';
import PositionSheet from './PositionSheet';

const FEATURES = [
  { ...createRectangleParcel([-2000, -2000, 0, 2000]), id: 'park' },
  { ...createRectangleParcel([2000, -300, 2600, 300], 'reserve'), id: 'reserve' },
];
const COVERAGE = [[...createPosition(-5000, -5000), ...createPosition(5000, 5000)]];

async function renderWithAccessData(element) {
  const fileStore = createFakeFileStore();
  fileStore.publishLayer({ id: 'publicAccess', features: FEATURES, coverage: COVERAGE });
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
  app.services.network.setConnected(false);
  await renderWithApp(element, { app });
  return app;
}

async function setLocation(app, { eastM, accuracyM = 6, ageMs = 0, ...state }) {
  const fix = { coordinates: createPosition(eastM, 0), accuracyM, timestamp: Date.now() - ageMs };
  await act(async () => app.location.store.setState({ status: 'current', fix, ...state }));
}

describe('AccessStatusCard', () => {
  test('is absent while location is off', async () => {
    await renderWithAccessData(<AccessStatusCard />);

    expect(screen.queryByTestId('access-status-card')).toBeNull();
  });

  test.each([
    [-210, /You’re on conservation land. Edge about 210 m away/],
    [2300, /You’re on a reserve or park. Conditions apply/],
    [-30, /Too close to the edge to be sure. Conservation land here, edge 30 m east/],
    [30, /Too close to the edge to be sure. Conservation land 30 m west/],
    [300, /No mapped public access here. Nearest is conservation land, 300 m west/],
    [1000, /No mapped public access here. None within 500 m/],
    [4600, /No access data for this spot. The published data doesn’t cover it/],
  ])('at %d m east of the park says %s', async (eastM, expectedLabel) => {
    const app = await renderWithAccessData(<AccessStatusCard />);

    await setLocation(app, { eastM });

    expect(await screen.findByLabelText(expectedLabel)).toBeTruthy();
  });

  test.each([
    [{ status: 'stale', ageMs: 190000 }, 'Last position 3 minutes ago'],
    [{ isApproximate: true }, 'Location is approximate'],
    [{ accuracyM: 461 }, 'Position too rough to check access'],
    [{ accuracyM: null }, 'Position too rough to check access'],
  ])('replaces the access status when the location becomes %j', async (state, expectedTitle) => {
    const app = await renderWithAccessData(<AccessStatusCard />);
    await setLocation(app, { eastM: -1000 });
    await screen.findByText('You’re on conservation land');

    await setLocation(app, { eastM: -1000, ...state });

    expect(await screen.findByText(expectedTitle)).toBeTruthy();
  });

  test('says that data is not on the phone before any is stored', async () => {
    const { app } = await renderWithApp(<AccessStatusCard />);

    await setLocation(app, { eastM: -210 });

    expect(await screen.findByText(/^Not on this phone/)).toBeTruthy();
  });

  test('ignores the layer toggle and the legend filters', async () => {
    const app = await renderWithAccessData(<AccessStatusCard />);
    app.layers.setLayerEnabled('publicAccess', false);
    app.layers.preferences.setState({ hiddenAccessTypes: ['conservationLand'] });

    await setLocation(app, { eastM: -210 });

    expect(await screen.findByText('You’re on conservation land')).toBeTruthy();
  });

  test('withdraws the status while a distant position is being read', async () => {
    const app = await renderWithAccessData(<AccessStatusCard />);
    await setLocation(app, { eastM: -210 });
    await screen.findByText('You’re on conservation land');
    jest.spyOn(app.layers, 'queryDetail').mockReturnValue(new Promise(() => {}));

    await setLocation(app, { eastM: 300 });

    expect(screen.getByText('Checking access…')).toBeTruthy();
  });

  test.each([
    [{ eastM: -55 }, 'You’re on conservation land'],
    [{ eastM: -30 }, 'Checking access…'],
    [{ eastM: -60, accuracyM: 30 }, 'Checking access…'],
  ])('while %j is being read after a fix 60 m inside, says %s', async (fix, expectedTitle) => {
    const app = await renderWithAccessData(<AccessStatusCard />);
    await setLocation(app, { eastM: -60 });
    await screen.findByText('You’re on conservation land');
    jest.spyOn(app.layers, 'queryDetail').mockReturnValue(new Promise(() => {}));

    await setLocation(app, fix);

    expect(screen.getByText(expectedTitle)).toBeTruthy();
  });

  test('says so when the stored data cannot be read', async () => {
    const app = await renderWithAccessData(<AccessStatusCard />);
    jest.spyOn(app.layers, 'queryDetail').mockRejectedValue(new Error('disk I/O error'));

    await setLocation(app, { eastM: -210 });

    expect(await screen.findByText('Couldn’t check access here')).toBeTruthy();
  });
});

describe('PositionSheet', () => {
  test('offers to turn location on', async () => {
    const app = await renderWithAccessData(<PositionSheet />);

    await act(async () => fireEvent.press(screen.getByLabelText('Turn on location')));

    expect(app.services.location.state.promptCount).toBe(1);
  });

  test('shares a stale fix as the last known position, with its time', async () => {
    const app = await renderWithAccessData(<PositionSheet />);
    await setLocation(app, { eastM: 0, status: 'stale', ageMs: 190000 });

    await act(async () => fireEvent.press(screen.getByLabelText('Share')));

    expect(app.services.device.records.sharedTexts).toEqual([
      expect.stringMatching(/^My last known position\n[^]*GPS ±6 m at \d+:\d\d [ap]m/),
    ]);
  });
});
