import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeFileStore, createPoint } from '../../../dev/testing/createFakeFileStore';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { renderWithApp } from '../../../dev/testing/renderWithApp';
import { createApp } from '../../app/createApp';
import LayerOptions from './LayerOptions';

test('the track legend names all four networks', async () => {
  await renderWithApp(<LayerOptions layerId="tracks" />);

  const labelPattern = /^(National (walking|cycle) trail|(Conservation|Council) track)$/;
  expect(screen.getAllByText(labelPattern)).toHaveLength(4);
});

test('the river and coastal layer moves the map to its region', async () => {
  const fileStore = createFakeFileStore();
  const features = [createPoint('ford', [175, -41]), createPoint('beach', [176, -40])];
  fileStore.publishLayer({ id: 'riverCoast', features });
  const app = await createApp(createTestServices({ fetch: fileStore.fetch }));
  await app.layers.synchronize();
  await renderWithApp(<LayerOptions layerId="riverCoast" />, { app });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to that region' }));

  expect(app.map.store.getState().cameraTarget).toEqual({ bbox: [175, -41, 176, -40] });
});
