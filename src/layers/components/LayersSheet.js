export default function LayersSheet() {
  return null;
}
