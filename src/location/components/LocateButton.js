export default function LocateButton() {
  return null;
}
