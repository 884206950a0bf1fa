// The element inside `<extensions>` that carries the fields for which GPX has no element.
export const EXTENSION_PREFIX = 'fenceline';
export const EXTENSION_TAG = `${EXTENSION_PREFIX}:item`;
export const EXTENSION_NAMESPACE = 'urn:fenceline:gpx:1';
