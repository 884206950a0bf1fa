export async function createRegionsModule() {
  return {};
}
