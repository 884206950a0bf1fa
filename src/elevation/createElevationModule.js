export async function createElevationModule() {
  return {};
}
