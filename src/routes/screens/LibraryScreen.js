import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { formatNumber } from '../../format/formatQuantity';
import { useGpxExport } from '../../gpx/hooks/useGpxExport';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import Screen from '../../ui/Screen';
import ScreenFooter from '../../ui/ScreenFooter';
import SegmentedControl from '../../ui/SegmentedControl';
import { SCREEN_MARGIN } from '../../ui/theme';
import WaypointList from '../../waypoints/components/WaypointList';
import RouteList from '../components/RouteList';

function formatListLabel(label, items) {
  return items.length > 0 ? `${label} (${formatNumber(items.length)})` : label;
}

/** The user's routes and waypoints, with import and export. `params.list` picks the open list. */
export default function LibraryScreen({ navigation, route: { params } }) {
  const app = useApp();
  const routes = useStore(app.routes.store, (state) => state.routes);
  const waypoints = useStore(app.waypoints.store, (state) => state.waypoints);
  const { exportGpx, isExporting } = useGpxExport();
  const list = params?.list ?? 'routes';

  return (
    <Screen title="Routes and places" hasBackButton isScrollable={false}>
      <View style={styles.selector}>
        <SegmentedControl
          label="List"
          value={list}
          options={[
            { value: 'routes', label: formatListLabel('Routes', routes) },
            { value: 'waypoints', label: formatListLabel('Saved places', waypoints) },
          ]}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      </View>
      {list === 'routes' ? <RouteList /> : <WaypointList />}
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon="download-outline"
            label="Import"
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label="Export all"
            isBusy={isExporting}
            isDisabled={routes.length + waypoints.length === 0}
            onPress={() => exportGpx('Fenceline backup', { routes, waypoints })}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
});
