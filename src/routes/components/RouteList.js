import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import { useShowMap } from '../../navigation/useShowMap';
import Button from '../../ui/Button';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import ListRow from '../../ui/ListRow';
import { SCREEN_CONTENT_STYLE } from '../../ui/Screen';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { useRouteActions } from '../hooks/useRouteActions';
import { describeRoute } from '../services/describeRoute';
import RouteDialogs from './RouteDialogs';
import RouteThumbnail from './RouteThumbnail';

// On a narrower row the name needs the space, and the menu still shows and hides the route.
const MIN_WIDTH_FOR_VISIBILITY_BUTTON = 340;

function RouteRow({ route, actions }) {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      <ListRow
        title={route.name}
        subtitle={`${route.visible ? '' : 'Hidden · '}${describeRoute(route)}`}
        leading={!isLargeText && <RouteThumbnail route={route} />}
        onPress={() => actions.showRoute(route)}
        style={styles.row}
        trailing={
          <View style={styles.buttons}>
            {width / fontScale >= MIN_WIDTH_FOR_VISIBILITY_BUTTON && (
              <IconButton
                isPlain
                icon={route.visible ? 'eye-outline' : 'eye-off-outline'}
                color={route.visible ? 'accent' : 'secondaryText'}
                label={`${route.visible ? 'Hide' : 'Show'} ${route.name}`}
                onPress={() => actions.toggleVisibility(route)}
              />
            )}
            <IconButton
              isPlain
              icon="ellipsis-horizontal"
              color="secondaryText"
              label={`More options for ${route.name}`}
              onPress={() => actions.openDialog('menu', route)}
            />
          </View>
        }
      />
    </Card>
  );
}

function EmptyRouteList() {
  const { map } = useApp();
  const showMap = useShowMap();

  function openMeasureTool() {
    map.setTool('measure');
    showMap();
  }

  return (
    <EmptyState icon="mci:vector-polyline" title="No routes" message="Tap Measure to draw one.">
      <Button icon="mci:ruler" label="Measure" onPress={openMeasureTool} />
    </EmptyState>
  );
}

/** The virtualised list of saved routes and imported tracks. */
export default function RouteList() {
  const routes = useStore(useApp().routes.store, (state) => state.routes);
  const actions = useRouteActions();
  return (
    <>
      <FlatList
        data={routes}
        windowSize={7}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListEmptyComponent={EmptyRouteList}
        renderItem={({ item }) => <RouteRow route={item} actions={actions} />}
      />
      <RouteDialogs actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingLeft: 12, paddingRight: 0 },
  row: { gap: 0 },
  buttons: { flexDirection: 'row' },
});
