import { LAYER_DEFINITIONS } from '../layerDefinitions';
import { isLayerListed, listReadableVersions } from './layerVersions';

function describeLayer(contents, definition) {
  const { id, name, sourceBody, regionOnly, fieldLabels } = definition;
  const entry = listReadableVersions(contents, id)[0]?.entry ?? {};
  const defaults = { id, name, sourceBody, regionOnly, version: 0 };
  const overrides = Object.entries(entry).filter(([, value]) => value !== undefined);
  return {
    ...defaults,
    ...Object.fromEntries(overrides),
    fieldLabels: { ...fieldLabels, ...entry.fieldLabels },
    isListed: !contents.manifest || isLayerListed(contents, id),
  };
}

/**
 * Returns all six layers by id: the built-in definition, overridden by the manifest entry of the
 * newest stored version. `version` is 0 without a copy; `isListed` is false once a manifest omits it.
 */
export function describeLayers(contents) {
  return Object.fromEntries(
    LAYER_DEFINITIONS.map((definition) => [definition.id, describeLayer(contents, definition)]),
  );
}
