export async function createBasemapsModule() {
  return {};
}
