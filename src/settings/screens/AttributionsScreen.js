import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useListedLayers } from '../../layers/hooks/useListedLayers';
import HelpLink from '../../ui/HelpLink';
import Screen from '../../ui/Screen';
import Text from '../../ui/Text';
import { BUNDLED_ATTRIBUTIONS } from '../bundledAttributions';
import CreditSection from '../components/CreditSection';

export default function AttributionsScreen() {
  const searchIndex = useStore(useApp().layers.store, (state) => state.searchIndex);
  const credits = useListedLayers().map((layer) => ({
    ...layer,
    attribution: layer.attribution ?? layer.sourceBody,
  }));
  if (searchIndex?.attribution) credits.push({ ...searchIndex, name: 'Place names in search' });
  return (
    <Screen title="Data attributions" hasBackButton>
      <Text color="secondaryText">
        Fenceline reformats and simplifies this data. The organisations that supply it don’t endorse
        the app.
      </Text>
      <CreditSection title="Layers" credits={credits} />
      {BUNDLED_ATTRIBUTIONS.map((section) => (
        <CreditSection key={section.title} {...section} />
      ))}
      <HelpLink articleId="data-sources" label="More about the data" />
    </Screen>
  );
}
