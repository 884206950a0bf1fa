import { act, fireEvent, screen } from '@testing-library/react-native';

/** Fires the layout event that makes MapLibre create the native view, and returns that view. */
export async function layOutNativeMap() {
  const layout = { x: 0, y: 0, width: 390, height: 750 };
  fireEvent(await screen.findByTestId('native-map-view'), 'layout', { nativeEvent: { layout } });
  return screen.getByTestId('native-map');
}

/** Lays the native map out, reports that its style has loaded, and returns the native view. */
export async function loadNativeMap() {
  const nativeView = await layOutNativeMap();
  await act(() => nativeView.props.onDidFinishLoadingStyle());
  return screen.getByTestId('native-map');
}
