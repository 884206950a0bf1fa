export default function AccessSummary() {
  return null;
}
