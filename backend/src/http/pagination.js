import {MAX_PAGE_SIZE} from '@otterlane/domain/limits';
import {z} from 'zod';

const DEFAULT_PAGE_SIZE = 50;

function decodeCursor(cursor, refinementContext) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    refinementContext.addIssue('expected the nextCursor of an earlier page');
    return z.NEVER;
  }
}

/** The parsed `cursor` is the sort key of the previous page's last row, typed by `keySchemas`. */
export function createPageQuerySchema(keySchemas, defaultLimit = DEFAULT_PAGE_SIZE) {
  return z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
    cursor: z.string().transform(decodeCursor).pipe(z.tuple(keySchemas)).optional(),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
}

/** `rows` were selected with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function buildPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url')
      : null;
  return {items, nextCursor};
}

/** For lists that are short by nature and always sent whole. */
export function buildSinglePage(items) {
  return {items, nextCursor: null};
}
