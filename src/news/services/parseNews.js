import { z } from 'zod';

import { InvalidFileError } from '../../fileStore/InvalidFileError';
import { isWebUrl } from '../../fileStore/isWebUrl';
import { parseValidItems, parseWithSchema } from '../../fileStore/parseWithSchema';

const fileSchema = z.object({ items: z.array(z.unknown()) });

const itemSchema = z.object({
  id: z.string().min(1),
  // Any kind is accepted, so that an older app still shows the items of a newer one.
  kind: z.string().catch(''),
  title: z.string().trim().min(1),
  body: z.string().catch(''),
  url: z.string().refine(isWebUrl).nullable().catch(null),
  publishedAt: z
    .union([z.iso.datetime({ offset: true }), z.iso.date()])
    .transform((text) => new Date(text).toISOString()),
});

/** Returns the valid items of news.json. One bad item must not hide an alert beside it. */
export function parseNews(content) {
  const { items } = parseWithSchema(fileSchema, content, 'news.json');
  const validItems = parseValidItems(itemSchema, items);
  if (items.length > 0 && validItems.length === 0) {
    throw new InvalidFileError(`None of the ${items.length} items of news.json is valid.`);
  }
  return validItems;
}

/** Returns every id in a valid news.json, so that an item with a bad field is not withdrawn. */
export function listPublishedIds(content) {
  return content.items.map((item) => item?.id).filter((id) => typeof id === 'string');
}
