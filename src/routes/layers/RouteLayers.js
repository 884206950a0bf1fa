export default function RouteLayers() {
  return null;
}
