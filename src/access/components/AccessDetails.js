export default function AccessDetails() {
  return null;
}
