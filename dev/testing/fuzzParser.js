import * as fc from 'fast-check';

export const FUZZ_OPTIONS = { seed: 20270110, numRuns: 300 };

function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [path];
  return [path, ...Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceAtPath(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAtPath(value[key], rest, replacement);
  return copy;
}

/** Returns an arbitrary of `validContent` with one value, at any depth, replaced by other JSON. */
export function createMutationArbitrary(validContent) {
  const replacements = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('', 'javascript:alert(1)', 'constructor', -1, 1e9, [], {}, null),
  );
  return fc
    .tuple(fc.constantFrom(...listPaths(validContent)), replacements)
    .map(([path, replacement]) => replaceAtPath(validContent, path, replacement));
}

/** Returns the result of `parse()`, or `null` when it rejects its input with an `InvalidFileError`. */
export async function parseOrReject(parse) {
  try {
    return await parse();
  } catch (error) {
    if (error.name !== 'InvalidFileError') throw error;
    return null;
  }
}
