export default function PinSheet() {
  return null;
}
