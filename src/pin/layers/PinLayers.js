export default function PinLayers() {
  return null;
}
