import PositionSheet from '../access/components/PositionSheet';
import AccessLayers from '../access/layers/AccessLayers';
import BasemapSheet from '../basemaps/components/BasemapSheet';
import ElevationCursorLayers from '../elevation/layers/ElevationCursorLayers';
import HuntFishListSheet from '../huntFish/components/HuntFishListSheet';
import HuntFishLayers from '../huntFish/layers/HuntFishLayers';
import LayersSheet from '../layers/components/LayersSheet';
import LocationLayers from '../location/layers/LocationLayers';
import PinSheet from '../pin/components/PinSheet';
import PinLayers from '../pin/layers/PinLayers';
import FeatureSheet from '../popups/components/FeatureSheet';
import SelectionLayers from '../popups/layers/SelectionLayers';
import RecreationLayers from '../recreation/layers/RecreationLayers';
import RegionOutlineLayers from '../regions/layers/RegionOutlineLayers';
import RouteSheet from '../routes/components/RouteSheet';
import RouteLayers from '../routes/layers/RouteLayers';
import WaypointSheet from '../waypoints/components/WaypointSheet';
import WaypointLayers from '../waypoints/layers/WaypointLayers';
import ChooserSheet from './components/ChooserSheet';

/** The groups of map layers. Within one slot, a later group draws on top. */
export const LAYER_GROUPS = {
  access: AccessLayers,
  recreation: RecreationLayers,
  huntFish: HuntFishLayers,
  regionOutlines: RegionOutlineLayers,
  selection: SelectionLayers,
  routes: RouteLayers,
  waypoints: WaypointLayers,
  elevationCursor: ElevationCursorLayers,
  pin: PinLayers,
  location: LocationLayers,
};

/** The sheets by the `type` that `openSheet` takes. Each receives its `params` as props. */
export const SHEETS = {
  basemap: BasemapSheet,
  chooser: ChooserSheet,
  feature: FeatureSheet,
  huntFishList: HuntFishListSheet,
  layers: LayersSheet,
  pin: PinSheet,
  position: PositionSheet,
  route: RouteSheet,
  waypoint: WaypointSheet,
};
