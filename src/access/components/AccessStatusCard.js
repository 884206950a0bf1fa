export default function AccessStatusCard() {
  return null;
}
