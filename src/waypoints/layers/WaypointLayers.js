export default function WaypointLayers() {
  return null;
}
