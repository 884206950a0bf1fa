export default function LocationLayers() {
  return null;
}
