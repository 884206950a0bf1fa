export async function createWaypointsModule() {
  return {};
}
