export default function RecreationLayers() {
  return null;
}
