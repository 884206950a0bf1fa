export async function createPhotosModule() {
  return {};
}
