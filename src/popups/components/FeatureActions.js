import { useIsOnline } from '../../network/useIsOnline';
import { useOpenWebPage } from '../../network/useOpenWebPage';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Text from '../../ui/Text';
import SavePlaceButton from '../../waypoints/components/SavePlaceButton';

export default function FeatureActions({ title, webUrl, coordinates }) {
  const isOnline = useIsOnline();
  const openWebPage = useOpenWebPage();
  return (
    <>
      <ButtonRow>
        {webUrl && (
          <Button
            label="Website"
            icon="open-outline"
            isDisabled={!isOnline}
            onPress={() => openWebPage(webUrl)}
          />
        )}
        <SavePlaceButton coordinates={coordinates} defaultName={title} />
      </ButtonRow>
      {webUrl && !isOnline && <Text variant="secondary">The website needs a connection.</Text>}
    </>
  );
}
