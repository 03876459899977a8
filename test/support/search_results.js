import {SearchReader} from '../../src/database/SearchReader';
import {buildExcerpt} from '../../src/utils/search_excerpt';
import {parseQuery} from '../../src/utils/search_text';

/** Reads every page of a result `reader` and returns their items. */
export async function readAllItems(reader, pageSize = 50) {
  const items = [];
  let page;
  do {
    page = await reader.readPage(pageSize);
    items.push(...page.items);
  } while (page.hasMore);
  return items;
}

export const getItemTexts = items =>
  items.flatMap(item => item.entry?.text ?? []);

/** Resolves to the texts of all matches of `query`, in result order. */
export async function searchTexts(database, query) {
  return getItemTexts(
    await readAllItems(new SearchReader(database, parseQuery(query))),
  );
}

/** Returns the excerpt of `text` for `query`, with square brackets around each highlight. */
export function formatExcerpt(text, query) {
  const excerpt = buildExcerpt(text, parseQuery(query));
  return excerpt.highlightRanges.reduceRight(
    (result, {start, end}) =>
      `${result.slice(0, start)}[${result.slice(start, end)}]${result.slice(end)}`,
    excerpt.text,
  );
}
