export default function LayerOptions() {
  return null;
}
