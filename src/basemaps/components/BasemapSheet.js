export default function BasemapSheet() {
  return null;
}
