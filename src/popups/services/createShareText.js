import { createPositionText } from '../../geo/formatCoordinates';

/** Returns the Share text of a result of `describeFeature`. Its warnings travel with it. */
export function createShareText({ title, isClosed, notices, webUrl }, coordinates, coordFormat) {
  const noticeLines = notices.map((notice) => [notice.title, notice.message].join(' ').trim());
  return createPositionText(coordinates, {
    title: isClosed ? `${title} (closed)` : title,
    note: [...noticeLines, webUrl].filter(Boolean).join('\n'),
    coordFormat,
  });
}
