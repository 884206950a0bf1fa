export async function createNewsModule() {
  return {};
}
