export async function createHuntFishModule() {
  return {};
}
