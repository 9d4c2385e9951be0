export const PAGE_SIZE = 30

/** The LIMIT of a page's query. The extra row shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1

/** `cursor` is the id of the last item, or null on the last page. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
): { items: Row[]; cursor: string | null } {
  const items = rows.slice(0, PAGE_SIZE)
  return { items, cursor: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null }
}
