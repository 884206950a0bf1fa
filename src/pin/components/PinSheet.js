import { useStore } from 'zustand';

import AccessSummary from '../../access/components/AccessSummary';
import { useApp } from '../../app/useApp';
import CoordinateList from '../../location/components/CoordinateList';
import PositionButtons from '../../location/components/PositionButtons';
import { useCurrentCoordinates } from '../../location/hooks/useCurrentCoordinates';
import Sheet from '../../map/components/Sheet';
import { describeOffset } from '../../popups/services/describeOffset';
import Button from '../../ui/Button';
import SavePlaceButton from '../../waypoints/components/SavePlaceButton';

export default function PinSheet() {
  const { store, removePin } = useApp().pin;
  const pin = useStore(store, (state) => state.pin);
  const currentCoordinates = useCurrentCoordinates();
  if (!pin) return null;

  const { coordinates, title } = pin;
  return (
    <Sheet
      title={title ?? 'Dropped pin'}
      subtitle={currentCoordinates && describeOffset(currentCoordinates, coordinates, 'you')}
    >
      <AccessSummary coordinates={coordinates} />
      <CoordinateList coordinates={coordinates} />
      <PositionButtons coordinates={coordinates} title={title}>
        <SavePlaceButton coordinates={coordinates} defaultName={title ?? ''} />
        <Button variant="danger" icon="trash-outline" label="Remove pin" onPress={removePin} />
      </PositionButtons>
    </Sheet>
  );
}
