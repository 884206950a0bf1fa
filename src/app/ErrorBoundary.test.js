import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from './ErrorBoundary';

test('returns to the app after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const sheet = { isOpen: true };
  function FailingSheet() {
    if (sheet.isOpen) throw new Error('Render failed');
    return <Text>Map</Text>;
  }
  render(
    <ErrorBoundary onReset={() => Object.assign(sheet, { isOpen: false })}>
      <FailingSheet />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

  expect(screen.getByText('Map')).toBeTruthy();
});
