import { screen } from '@testing-library/react-native';

import { renderWithApp } from '../../../dev/testing/renderWithApp';
import Sheet from './Sheet';

test('leaves a tap to the button under it while the keyboard is open', async () => {
  await renderWithApp(<Sheet title="Dropped pin" />);

  expect(screen.getByTestId('sheet-content').props.keyboardShouldPersistTaps).toBe('handled');
});
