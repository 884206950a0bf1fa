export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}
