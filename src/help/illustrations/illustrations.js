import BoundaryDiagram from './BoundaryDiagram';
import GridReferenceDiagram from './GridReferenceDiagram';
import {
  AccessTypeGuide,
  AccessTypeList,
  LayerSourceList,
  LayerSymbolList,
  MapToolList,
  StatusCardList,
} from './legendIllustrations';
import MarginalStripDiagram from './MarginalStripDiagram';
import PaperRoadDiagram from './PaperRoadDiagram';

/** What `![caption](name)` or `![caption](name:argument)` draws in an article. */
export const ILLUSTRATIONS = {
  'access-type': AccessTypeGuide,
  'access-types': AccessTypeList,
  boundary: BoundaryDiagram,
  'grid-reference': GridReferenceDiagram,
  'layer-sources': LayerSourceList,
  legend: LayerSymbolList,
  'map-tools': MapToolList,
  'marginal-strip': MarginalStripDiagram,
  'paper-road': PaperRoadDiagram,
  'status-cards': StatusCardList,
};
