import { useApp } from '../../app/useApp';
import Button from '../../ui/Button';

/** The button that resolves a location problem. `action` comes from `describeLocationProblem`. */
export default function LocationActionButton({ action }) {
  const { location, services } = useApp();
  const buttons = {
    locate: { label: 'Turn on location', onPress: location.locate },
    retry: { label: 'Retry', onPress: location.locate },
    settings: { label: 'Open Settings', onPress: () => services.device.openSystemSettings() },
  };
  return <Button {...buttons[action]} />;
}
