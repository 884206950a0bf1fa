export default function SelectionLayers() {
  return null;
}
