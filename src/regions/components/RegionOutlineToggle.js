export default function RegionOutlineToggle() {
  return null;
}
