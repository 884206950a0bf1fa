export default function PositionSheet() {
  return null;
}
