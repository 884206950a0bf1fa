export async function createSearchModule() {
  return {};
}
