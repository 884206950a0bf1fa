export async function createRoutesModule() {
  return {};
}
