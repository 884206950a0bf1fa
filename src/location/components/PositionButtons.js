import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import { usePositionActions } from '../hooks/usePositionActions';

/** Copy and Share for a position, followed by `children`, which are further buttons. */
export default function PositionButtons({ coordinates, title, note, children }) {
  const { copyPosition, sharePosition } = usePositionActions(coordinates, { title, note });
  return (
    <ButtonRow>
      <Button icon="copy-outline" label="Copy" onPress={copyPosition} />
      <Button variant="secondary" icon="share-outline" label="Share" onPress={sharePosition} />
      {children}
    </ButtonRow>
  );
}
