export default function RegionOutlineLayers() {
  return null;
}
