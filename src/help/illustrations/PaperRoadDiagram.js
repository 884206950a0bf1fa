import Diagram, { AccessShape, DiagramLabel, FenceLine } from './Diagram';

export default function PaperRoadDiagram() {
  return (
    <Diagram label="An unformed road leaves a formed road, crosses a fenced paddock and reaches conservation land.">
      <AccessShape accessType="conservationLand" d="M190 -5H325V75L235 58Z" />
      <AccessShape accessType="legalRoad" d="M-5 148H325V174H-5Z" />
      <AccessShape accessType="unformedRoad" d="M50 148L120 80L216 31L228 48L133 97L80 148Z" />
      <FenceLine d="M95 40L200 144" />
      <DiagramLabel x={262} y={26}>
        Conservation
      </DiagramLabel>
      <DiagramLabel x={262} y={42}>
        land
      </DiagramLabel>
      <DiagramLabel x={52} y={88}>
        Unformed
      </DiagramLabel>
      <DiagramLabel x={52} y={104}>
        road
      </DiagramLabel>
      <DiagramLabel x={90} y={32}>
        Fence
      </DiagramLabel>
      <DiagramLabel x={250} y={114}>
        Paddock
      </DiagramLabel>
      <DiagramLabel x={160} y={166}>
        Legal road
      </DiagramLabel>
    </Diagram>
  );
}
