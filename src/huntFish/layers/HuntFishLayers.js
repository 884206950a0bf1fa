export default function HuntFishLayers() {
  return null;
}
