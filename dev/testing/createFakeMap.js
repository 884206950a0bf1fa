import { useEffect, useImperativeHandle, useState } from 'react';

import { EMPTY_COLLECTION } from '../../src/geo/emptyCollection';
import { projectToOffset, unprojectOffset } from '../../src/geo/tiles';

const VIEW_SIZE = [390, 844];

function createFakeView(initialProps) {
  let camera = initialProps.initialCamera;
  const project = (coordinates) =>
    projectToOffset(coordinates, camera).map((offset, axis) => offset + VIEW_SIZE[axis] / 2);
  const unproject = ([x, y]) =>
    unprojectOffset([x - VIEW_SIZE[0] / 2, y - VIEW_SIZE[1] / 2], camera);

  const view = {
    props: initialProps,
    cameraMoves: [],
    renderedFeatures: {},
    setProps(props) {
      view.props = props;
    },
    setCamera(changes, { isUserGesture = true } = {}) {
      camera = { center: changes.center ?? camera.center, zoom: changes.zoom ?? camera.zoom };
      const bbox = [...unproject([0, VIEW_SIZE[1]]), ...unproject([VIEW_SIZE[0], 0])];
      view.props.onViewportMove?.({ ...camera, bbox, isUserGesture });
      view.props.onViewportChange?.({ ...camera, bbox, isUserGesture });
    },
    press: (coordinates) => view.props.onPress?.({ coordinates, point: project(coordinates) }),
    longPress: (coordinates) =>
      view.props.onLongPress?.({ coordinates, point: project(coordinates) }),
    handle: {
      moveCamera(options) {
        view.cameraMoves.push(options);
        view.setCamera(options, { isUserGesture: false });
      },
      queryFeatures: async (_box, layerIds) =>
        layerIds.flatMap((layerId) => view.renderedFeatures[layerId] ?? []),
      getClusterZoom: async () => camera.zoom + 2,
      waitForRender: async () => {},
      takeSnapshot: async () => 'data:image/png;base64,',
    },
  };
  return view;
}

/**
 * The `map` service as a recorder with a 390 x 844 Web Mercator viewport. It draws nothing.
 * `getView()` returns the last mounted view: `props`, `cameraMoves`, `renderedFeatures` (layer id
 * to the features that a query returns), `press`, `longPress` and `setCamera`.
 * `getOverlay(id)` returns the props of a mounted overlay.
 */
export function createFakeMap() {
  const views = new Set();
  const overlays = new Map();

  function MapView({ ref, ...props }) {
    const [view] = useState(() => createFakeView(props));
    useImperativeHandle(ref, () => view.handle, [view]);
    useEffect(() => view.setProps(props));
    useEffect(() => {
      views.add(view);
      view.props.onReady?.();
      view.setCamera({}, { isUserGesture: false });
      return () => views.delete(view);
    }, [view]);
    return props.children;
  }

  function MapOverlay(props) {
    useEffect(() => {
      overlays.set(props.id, { ...props, data: props.data ?? EMPTY_COLLECTION });
      return () => overlays.delete(props.id);
    });
    return null;
  }

  return {
    MapView,
    MapOverlay,
    getView: () => [...views].at(-1),
    getOverlay: (id) => overlays.get(id),
  };
}
