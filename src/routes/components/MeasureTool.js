export default function MeasureTool() {
  return null;
}
