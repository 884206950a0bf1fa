export default function AccessLegend() {
  return null;
}
