import { act, render, waitFor } from '@testing-library/react-native';

import App from '../../src/App';
import { createTestServices } from './createTestServices';

/** Renders the whole app, waits until it hides the splash screen, and returns `{ services }`. */
export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await waitFor(() => expect(services.device.records.isSplashScreenHidden).toBe(true), {
    timeout: 10000,
  });
  await act(async () => {});
  return { services };
}
