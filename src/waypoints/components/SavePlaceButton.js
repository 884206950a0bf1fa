export default function SavePlaceButton() {
  return null;
}
