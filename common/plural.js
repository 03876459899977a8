/** Formats `count` with its noun, such as `1 entry` or `1,204 entries`. */
export function formatCount(count, singular, plural = `${singular}s`) {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}

export const formatEntryCount = count => formatCount(count, 'entry', 'entries');
