export default function RouteSheet() {
  return null;
}
