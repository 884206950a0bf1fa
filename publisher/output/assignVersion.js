/**
 * Returns `entry` with the version of `previousEntry` when nothing else differs, and otherwise with
 * the build time in seconds, so that a version also increases in an empty output directory.
 */
export function assignVersion(entry, previousEntry, now) {
  const { version: previousVersion = 0, ...previousContent } = previousEntry ?? {};
  const isUnchanged = JSON.stringify(entry) === JSON.stringify(previousContent);
  const nextVersion = Math.max(previousVersion + 1, Math.floor(now / 1000));
  return { ...entry, version: isUnchanged ? previousVersion : nextVersion };
}
