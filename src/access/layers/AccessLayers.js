export default function AccessLayers() {
  return null;
}
