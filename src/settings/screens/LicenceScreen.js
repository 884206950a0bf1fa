import licences from '../../../assets/licences.json';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';

export default function LicenceScreen({ route }) {
  const { packages, texts } = licences;
  const { name, licence, textIndex } = packages.find((item) => item.name === route.params.name);
  return (
    <Screen title={name} hasBackButton>
      <Text weight="semibold">{licence}</Text>
      <Text variant="secondary" selectable>
        {texts[textIndex]}
      </Text>
    </Screen>
  );
}
