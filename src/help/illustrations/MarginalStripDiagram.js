import { Path } from 'react-native-svg';

import { MAP_COLORS } from '../../ui/theme';
import Diagram, { AccessShape, DiagramLabel } from './Diagram';

export default function MarginalStripDiagram() {
  return (
    <Diagram label="A river with a marginal strip along each bank. One strip ends, leaving a gap with no mapped access.">
      <Path d="M-5 85Q80 60 160 80T325 70V105Q240 135 160 115T-5 120Z" fill={MAP_COLORS.sea} />
      <AccessShape
        accessType="marginalStrip"
        d="M-5 63Q80 38 160 58T325 48V70Q240 100 160 80T-5 85Z"
      />
      <AccessShape accessType="marginalStrip" d="M-5 120Q80 95 160 115V137Q80 117 -5 142Z" />
      <DiagramLabel x={80} y={38}>
        Marginal strip
      </DiagramLabel>
      <DiagramLabel x={225} y={110}>
        River
      </DiagramLabel>
      <DiagramLabel x={240} y={152}>
        Gap: ask first
      </DiagramLabel>
    </Diagram>
  );
}
