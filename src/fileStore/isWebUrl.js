/** Returns whether `value` is an absolute http or https URL, the only kind that the app opens. */
export function isWebUrl(value) {
  return typeof value === 'string' && /^https?:\/\/[^\s/?#]+\S*$/i.test(value);
}
