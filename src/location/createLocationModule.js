export async function createLocationModule() {
  return {};
}
