import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button called `name` and flushes the updates that follow. */
export function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}
