export default function RegionsScreen() {
  return null;
}
