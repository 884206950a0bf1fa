export async function createLayersModule() {
  return {};
}
