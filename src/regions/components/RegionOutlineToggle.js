import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import { MAP_COLORS } from '../../ui/theme';
import Toggle from '../../ui/Toggle';

/** The row of the Layers panel that outlines the downloaded regions. */
export default function RegionOutlineToggle() {
  const { preferences } = useApp().regions;
  const isOn = useStore(preferences, (state) => state.areOutlinesVisible);
  return (
    <ListRow
      title="Downloaded regions"
      subtitle="Outline what works without signal"
      leading={<IconTile icon="cloud-done" color={MAP_COLORS.accent} />}
      trailing={
        <Toggle
          label="Downloaded regions"
          isOn={isOn}
          onChange={(areOutlinesVisible) => preferences.setState({ areOutlinesVisible })}
        />
      }
    />
  );
}
