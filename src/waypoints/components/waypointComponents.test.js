import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, restartTestServices } from '../../../dev/testing/createTestServices';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import SavePlaceButton from './SavePlaceButton';
import WaypointList from './WaypointList';

const COORDINATES = [176.01, -40];

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const listWaypoints = (app) => app.waypoints.store.getState().waypoints;

async function openEditor(defaultName = '') {
  const result = await renderWithApp(
    <SavePlaceButton coordinates={COORDINATES} defaultName={defaultName} />,
  );
  await pressButton('Save');
  return result;
}

async function renderList() {
  const app = await createApp(createTestServices());
  await app.waypoints.addWaypoint(COORDINATES, { name: 'Car', icon: 'car', note: '' });
  return renderWithApp(<WaypointList />, { app });
}

describe('saving a waypoint', () => {
  test('stores its name, icon and note over a restart', async () => {
    const { services } = await openEditor('Whio Hut');

    fireEvent.press(screen.getByRole('radio', { name: 'Camp' }));
    typeText('Note (optional)', 'Dry wood');
    await pressButton('Save place');

    expect(listWaypoints(await createApp(restartTestServices(services)))).toMatchObject([
      { name: 'Whio Hut', icon: 'tent', note: 'Dry wood', coordinates: COORDINATES },
    ]);
  });

  test('asks for a missing name', async () => {
    await openEditor();

    await pressButton('Save place');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('keeps the typed text when the insert fails', async () => {
    const { app } = await openEditor();
    await app.userDatabase.run('DROP TABLE waypoints');

    typeText('Name', 'Car');
    await pressButton('Save place');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Car');
  });

  test('asks before discarding typed text', async () => {
    await openEditor();

    typeText('Name', 'Car');
    await pressButton('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('waypoint list', () => {
  test('shows the distance and true bearing from the current position', async () => {
    const { app } = await renderList();

    act(() => app.location.store.setState({ status: 'current', fix: { coordinates: [176, -40] } }));

    expect(screen.getByText('850 m · 090° true')).toBeOnTheScreen();
  });

  test('shows an edit after it is saved', async () => {
    await renderList();

    await pressButton('More options for Car');
    await pressButton('Edit');
    typeText('Name', 'Ute');
    await pressButton('Save place');

    expect(screen.getByText('Ute')).toBeOnTheScreen();
  });

  test('deletes a waypoint once that is confirmed', async () => {
    await renderList();

    await pressButton('More options for Car');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText('No saved places')).toBeOnTheScreen();
  });
});
