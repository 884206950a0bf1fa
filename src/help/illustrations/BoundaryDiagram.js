import { Circle, Rect } from 'react-native-svg';

import { MAP_COLORS } from '../../ui/theme';
import Diagram, { AccessShape, DiagramLabel, FenceLine } from './Diagram';

export default function BoundaryDiagram() {
  return (
    <Diagram label="A mapped edge with a band of doubt on both sides. The fence and your GPS circle both lie inside the band.">
      <AccessShape accessType="conservationLand" d="M-5 -5H160V185H-5Z" />
      <Rect x={100} y={0} width={120} height={180} fill={MAP_COLORS.ink} fillOpacity={0.1} />
      <FenceLine d="M205 0L180 90L198 180" />
      <Circle cx={138} cy={100} r={30} fill={MAP_COLORS.accent} fillOpacity={0.25} />
      <Circle
        cx={138}
        cy={100}
        r={7}
        fill={MAP_COLORS.accent}
        stroke={MAP_COLORS.halo}
        strokeWidth={3}
      />
      <DiagramLabel x={154} y={24} textAnchor="end">
        Mapped edge
      </DiagramLabel>
      <DiagramLabel x={226} y={24} textAnchor="start">
        Fence
      </DiagramLabel>
      <DiagramLabel x={96} y={104} textAnchor="end">
        You
      </DiagramLabel>
      <DiagramLabel x={226} y={148} textAnchor="start">
        Grey: too
      </DiagramLabel>
      <DiagramLabel x={226} y={164} textAnchor="start">
        close to tell
      </DiagramLabel>
    </Diagram>
  );
}
