export default function HuntingAreaStatus() {
  return null;
}
