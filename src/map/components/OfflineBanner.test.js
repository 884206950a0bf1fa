import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import OfflineBanner from './OfflineBanner';

test('one notice retries both the file store and the map provider', async () => {
  const { app } = await renderWithApp(<OfflineBanner />);
  const synchronize = jest.spyOn(app.layers, 'synchronize').mockResolvedValue();
  const retryBasemap = jest.spyOn(app.basemaps, 'retryBasemap').mockReturnValue();
  act(() => {
    app.layers.store.setState({ fileStoreFault: 'timeout' });
    app.basemaps.status.setState({ providerStatus: 'failing' });
  });

  fireEvent.press(screen.getByText('Offline: the basemap and data didn’t load.'));

  expect(synchronize).toHaveBeenCalledTimes(1);
  expect(retryBasemap).toHaveBeenCalledTimes(1);
});
