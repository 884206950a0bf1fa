import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../app/useApp';
import ElevationProfile from '../../elevation/components/ElevationProfile';
import { padBbox } from '../../geo/bbox';
import Sheet from '../../map/components/Sheet';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import IconButton from '../../ui/IconButton';
import Notice from '../../ui/Notice';
import Text from '../../ui/Text';
import { useRouteActions } from '../hooks/useRouteActions';
import { useRouteLines } from '../hooks/useRouteLines';
import { describeRoute } from '../services/describeRoute';
import { convertToMultiLineString, isEditableRoute } from '../services/routeGeometry';
import RouteAccessSummary from './RouteAccessSummary';
import RouteDialogs from './RouteDialogs';
import SelfIntersectionNotice from './SelfIntersectionNotice';

const DOWNLOAD_MARGIN_M = 1000;
const PROGRESS_BAR_LENGTH_M = 20000;

function RouteDetails({ route }) {
  const navigation = useNavigation();
  const actions = useRouteActions();
  const { lines, hasFailed } = useRouteLines(route.id);
  const geometry = useMemo(() => lines && convertToMultiLineString(lines), [lines]);
  const isEditable = isEditableRoute(route);
  const kind = isEditable ? 'Route' : 'Imported track';

  function downloadArea() {
    const bbox = padBbox(route.bbox, DOWNLOAD_MARGIN_M);
    navigation.navigate('RegionArea', { bbox, name: route.name });
  }

  return (
    <>
      <Sheet
        restingFraction={0.5}
        eyebrow={
          <Text variant="secondary" weight="medium" maxFontSizeMultiplier={1.4}>
            {route.visible ? kind : `${kind} · Hidden`}
          </Text>
        }
        title={route.name}
        subtitle={describeRoute(route)}
        actions={
          <IconButton
            icon="ellipsis-horizontal"
            label="More options"
            onPress={() => actions.openDialog('menu', route)}
          />
        }
      >
        <SelfIntersectionNotice closed={route.closed} areaM2={route.areaM2} />
        {hasFailed ? (
          <Notice tone="danger" message="This route couldn’t be read. Close it and try again." />
        ) : (
          <RouteAccessSummary
            checkId={route.id}
            lines={lines}
            hasProgressBar={route.lengthM > PROGRESS_BAR_LENGTH_M}
          />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            icon="create-outline"
            label={isEditable ? 'Edit' : 'Edit a copy'}
            onPress={() => actions.editRoute(route)}
          />
          <Button
            variant="secondary"
            icon="share-outline"
            label="Export"
            isBusy={actions.isExporting}
            onPress={() => actions.exportRoute(route)}
          />
          <Button icon="cloud-download-outline" label="Download this area" onPress={downloadArea} />
        </ButtonRow>
        {geometry && <ElevationProfile cacheKey={`route:${route.id}`} geometry={geometry} />}
      </Sheet>
      <RouteDialogs actions={actions} />
    </>
  );
}

/** The sheet of a saved route or imported track. It closes when the route is deleted. */
export default function RouteSheet({ routeId }) {
  const { routes, map } = useApp();
  const route = useStore(routes.store, () => routes.getRoute(routeId));
  useEffect(() => {
    if (!route) map.closeSheet();
  }, [map, route]);
  return route ? <RouteDetails route={route} /> : null;
}
