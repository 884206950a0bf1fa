export default function ElevationCursorLayers() {
  return null;
}
