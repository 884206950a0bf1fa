export async function createPinModule() {
  return {};
}
