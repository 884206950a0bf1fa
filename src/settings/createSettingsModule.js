export async function createSettingsModule() {
  return {};
}
