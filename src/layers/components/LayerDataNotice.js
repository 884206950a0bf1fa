export default function LayerDataNotice() {
  return null;
}
