export default function ChooserSheet() {
  return null;
}
