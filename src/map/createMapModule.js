export async function createMapModule() {
  return {};
}
