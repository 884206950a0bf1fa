import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import PinSheet from './PinSheet';

const WELLINGTON = [174.75, -41.25];

async function renderPin(coordinates, options) {
  const app = await createApp(createTestServices());
  app.pin.dropPin(coordinates, options);
  await renderWithApp(<PinSheet />, { app });
  return app;
}

const pressButton = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

const listFormatLabels = () =>
  screen.getAllByText(/^(Latitude, longitude|NZTM|Topo50)$/).map((node) => node.props.children);

test('lists the formats in the order of the setting', async () => {
  const app = await renderPin(WELLINGTON);

  act(() => app.settings.store.setState({ coordFormat: 'nztm' }));

  expect(listFormatLabels()).toEqual(['NZTM', 'Latitude, longitude', 'Topo50']);
});

test('shows only decimal degrees on the Chatham Islands', async () => {
  await renderPin([-176.5, -43.9]);

  expect(listFormatLabels()).toEqual(['Latitude, longitude']);
});

test('shares the title and a geo link', async () => {
  const app = await renderPin(WELLINGTON, { title: 'Mount Kaukau' });

  await pressButton('Share');

  expect(app.services.device.records.sharedTexts).toEqual([
    expect.stringMatching(/^Mount Kaukau\n[^]*\ngeo:-41.250000,174.750000$/),
  ]);
});

test('shows no toast after sharing', async () => {
  const app = await renderPin(WELLINGTON);

  await pressButton('Share');

  expect(app.toast.store.getState().toast).toBeNull();
});

test('reports a failed copy', async () => {
  const app = await renderPin(WELLINGTON);
  jest.spyOn(app.services.device, 'copyText').mockRejectedValue(new Error('No clipboard.'));

  await pressButton('Copy');

  expect(app.toast.store.getState().toast.message).toMatch(/Couldn’t copy/);
});

test('Remove pin removes the pin and closes the sheet', async () => {
  const app = await renderPin(WELLINGTON);

  await pressButton('Remove pin');

  expect([app.pin.store.getState().pin, app.map.store.getState().sheet]).toEqual([null, null]);
});
