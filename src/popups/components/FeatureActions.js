import { useApp } from '../../app/useApp';
import { useIsOnline } from '../../network/useIsOnline';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Text from '../../ui/Text';
import SavePlaceButton from '../../waypoints/components/SavePlaceButton';

export default function FeatureActions({ title, webUrl, coordinates }) {
  const { services, toast } = useApp();
  const isOnline = useIsOnline();

  async function openWebsite() {
    try {
      await services.device.openWebPage(webUrl);
    } catch {
      toast.show('The website couldn’t be opened');
    }
  }

  return (
    <>
      <ButtonRow>
        {webUrl && (
          <Button
            label="Website"
            icon="open-outline"
            isDisabled={!isOnline}
            onPress={openWebsite}
          />
        )}
        <SavePlaceButton coordinates={coordinates} defaultName={title} />
      </ButtonRow>
      {webUrl && !isOnline && <Text variant="secondary">The website needs a connection.</Text>}
    </>
  );
}
