import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EAST_REGION, WEST_REGION } from '../../../dev/testing/createRegionFixture';
import { pressButton } from '../../../dev/testing/pressButton';
import { publishPartitionedAccess } from '../../../dev/testing/publishPartitionedAccess';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { setUpRegionTests } from '../../../dev/testing/setUpRegionTests';
import * as regionDescriptions from '../services/describeRegion';
import AddRegionScreen from './AddRegionScreen';
import RegionAreaScreen from './RegionAreaScreen';
import RegionsScreen from './RegionsScreen';

const fixture = setUpRegionTests();

const renderScreen = (element, options) => renderWithApp(element, { app: fixture.app, ...options });

async function queueRegionOffline(settings = WEST_REGION) {
  fixture.app.services.network.setConnected(false);
  return (await fixture.app.regions.addRegion(settings)).regionId;
}

describe('the Regions tab', () => {
  test('renames a region', async () => {
    await queueRegionOffline();
    await renderScreen(<RegionsScreen />);

    await pressButton('Options for West');
    await pressButton('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Kā’s block');
    await pressButton('Save');

    expect(await screen.findByText('Kā’s block')).toBeOnTheScreen();
  });

  test('deletes a region only after confirmation', async () => {
    await queueRegionOffline();
    await renderScreen(<RegionsScreen />);
    await pressButton('Options for West');
    await pressButton('Delete');
    expect(fixture.listRegions()).toHaveLength(1);

    await pressButton('Delete');

    expect(
      await screen.findByText('Download an area to use maps without signal.'),
    ).toBeOnTheScreen();
  });

  test('offers an update with its size when a layer has a newer version', async () => {
    await fixture.downloadRegion();
    await renderScreen(<RegionsScreen />);

    publishPartitionedAccess(fixture.fileStore, { version: 2 });
    await act(() => fixture.app.layers.synchronize());

    expect(screen.getByText('Update available')).toBeOnTheScreen();
    expect(screen.getByText('Update · 0.1 MB')).toBeOnTheScreen();
  });

  test('gives the reason for a failure, with Retry and a link to Help', async () => {
    fixture.mapSource.setFault({ type: 'status', status: 403 });
    await fixture.downloadRegion();

    await renderScreen(<RegionsScreen />);

    expect(screen.getByText('The map service refused the download')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry West' })).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'Why did it stop?' })).toBeOnTheScreen();
  });

  test('renders only the first screen of 50 regions', async () => {
    for (let index = 0; index < 50; index += 1) await queueRegionOffline();

    await renderScreen(<RegionsScreen />);

    expect(screen.getAllByText('West').length).toBeLessThan(10);
  });

  test('re-renders only the card whose progress changed', async () => {
    const westId = await queueRegionOffline();
    await queueRegionOffline(EAST_REGION);
    await renderScreen(<RegionsScreen />);
    const describeRegion = jest.spyOn(regionDescriptions, 'describeRegion');

    act(() => fixture.app.regions.progressStore.setState({ [westId]: 0.5 }));

    expect(describeRegion.mock.calls.map(([region]) => region.name)).toEqual(['West']);
  });
});

describe('the area screen', () => {
  async function renderAreaScreen(params) {
    fixture.app.services.network.setConnected(false);
    await renderScreen(<RegionAreaScreen />, { params });
  }

  test('draws the access land of its own view', async () => {
    await fixture.downloadRegion();

    await renderAreaScreen({ bbox: WEST_REGION.bbox });

    const getAccessData = () => fixture.app.services.map.getOverlay('access').data;
    await waitFor(() => expect(getAccessData()).toMatch(/publicAccess-polygon/));
  });

  test('returns the layer sources to the main map when it closes', async () => {
    const followViewport = jest.spyOn(fixture.app.layers, 'followViewport');
    await renderAreaScreen({ bbox: WEST_REGION.bbox });

    screen.unmount();

    expect(followViewport).toHaveBeenLastCalledWith(fixture.app.map.store.getState().viewport);
  });

  test('offers no online-only basemap', async () => {
    await renderAreaScreen();

    expect(screen.getByRole('radio', { name: 'Topographic' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /relief|labels/ })).toBeNull();
  });

  test('refuses an area over the tile limit and says what to change', async () => {
    await renderAreaScreen({ bbox: [167, -46, 174, -41] });

    expect(screen.getByText(/60,000 tiles\. Choose a smaller area/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Download/ })).toBeDisabled();
  });

  test('refuses an area that would leave under 200 MB free', async () => {
    fixture.app.services.files.setFreeBytes(100e6);

    await renderAreaScreen({ bbox: WEST_REGION.bbox });

    expect(await screen.findByText(/Not enough space\. Free up 1\d\d MB/)).toBeOnTheScreen();
  });

  test('limits a catalogue region to zoom 16', async () => {
    await renderAreaScreen({ bbox: WEST_REGION.bbox, minZoom: 8, maxZoom: 18 });

    expect(screen.getByText(/Zoom 8–16$/)).toBeOnTheScreen();
  });

  test('suggests the name of the nearest place', async () => {
    jest.spyOn(fixture.app.search, 'findNearestName').mockResolvedValue('Maungahuka');

    await renderAreaScreen();

    expect(await screen.findByText('Maungahuka')).toBeOnTheScreen();
  });

  test('lets a screen reader move a corner', async () => {
    await renderAreaScreen({ bbox: [175, -40, 176, -39] });
    const readTileCount = () =>
      Number(screen.getByText(/tiles$/).props.children.replace(/\D/g, ''));
    const initialTileCount = readTileCount();

    fireEvent(screen.getByLabelText('North-west corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    await waitFor(() => expect(readTileCount()).toBeLessThan(initialTileCount));
  });
});

test('the catalogue shows the regions that match the search, with their sizes', async () => {
  fixture.fileStore.manifest.regions = [WEST_REGION, EAST_REGION].map((region) => ({
    ...region,
    id: region.name,
  }));
  await fixture.app.layers.synchronize();
  await renderScreen(<AddRegionScreen />);

  fireEvent.changeText(screen.getByLabelText('Search regions'), 'eas');

  expect(await screen.findByRole('button', { name: /^East, About [\d.]+ MB/ })).toBeOnTheScreen();
  expect(screen.queryByText('West')).toBeNull();
});
