export default function FeatureSheet() {
  return null;
}
