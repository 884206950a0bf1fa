import { formatCount } from '../../format/formatQuantity';

const FAILURES = {
  tooLarge: {
    title: 'That file is too big',
    message: 'Files can be up to 25 MB. Export fewer tracks at a time from the other app.',
  },
  archive: {
    title: 'That’s a zipped file',
    message: 'KMZ and ZIP files can’t be read. Unzip it, or save it as GPX or KML.',
  },
  unsupported: {
    title: 'That isn’t a GPX or KML file',
    message: 'Export it from the other app as GPX or KML, then try again.',
  },
  malformed: {
    title: 'That file is incomplete',
    message: 'It may not have finished copying. Export or download it again.',
  },
  empty: {
    title: 'There’s nothing to import',
    message: 'The file has no routes, tracks or places with a position.',
  },
  tooManyItems: {
    title: 'That file has too many items',
    message: 'Files can hold up to 10,000 routes and places. Split it and try again.',
  },
  tooManyPoints: {
    title: 'That track is too long',
    message: 'A track can have up to 400,000 points. Split it in the other app and try again.',
  },
};

const UNREADABLE_FAILURE = {
  title: 'That file couldn’t be read',
  message: 'If it’s in cloud storage, download it to your phone first.',
};

/** Returns `{ title, message }` for the `code` of an `ImportError`, or for any other failure. */
export function describeImportFailure(errorCode) {
  return FAILURES[errorCode] ?? UNREADABLE_FAILURE;
}

/** Counts items for the user: "2 routes and 1 place". */
export function describeItemCounts({ routes, waypoints }) {
  return [
    routes.length > 0 && formatCount(routes.length, 'route'),
    waypoints.length > 0 && formatCount(waypoints.length, 'place'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Says what an import leaves out, or returns an empty string. */
export function describeOmissions({ duplicateCount, skippedItemCount, skippedPointCount }) {
  const omissions = [
    duplicateCount > 0 && `${formatCount(duplicateCount, 'item')} you already have`,
    skippedItemCount > 0 && `${formatCount(skippedItemCount, 'item')} with no usable position`,
    skippedPointCount > 0 && formatCount(skippedPointCount, 'stray track point'),
  ].filter(Boolean);
  return omissions.length > 0 ? `Left out: ${omissions.join(', ')}.` : '';
}
