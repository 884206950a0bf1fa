export default function WaypointSheet() {
  return null;
}
