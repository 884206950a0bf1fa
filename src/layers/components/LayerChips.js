export default function LayerChips() {
  return null;
}
