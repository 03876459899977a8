const getTop = cell => parseFloat(cell.style.top);

/**
 * Sorts the DOM cells in `scrollElement` from top to bottom. FlashList recycles cells in place,
 * but screen readers and the Tab key follow the DOM order. Phones order views by position.
 */
export function sortCells(scrollElement, rowTestId = 'entry-row') {
  const container = scrollElement.querySelector(`[data-testid="${rowTestId}"]`)
    ?.parentElement.parentElement;
  const cells = [...(container?.children ?? [])];
  const runs = [];
  cells.forEach((cell, index) => {
    if (index === 0 || getTop(cell) < getTop(cells[index - 1])) {
      runs.push([]);
    }
    runs.at(-1).push(cell);
  });
  if (runs.length <= 1) {
    return;
  }
  // Moving a cell lays it out again and takes the focus from it, so the longest run stays.
  const fixedCells = new Set(
    runs.reduce((longest, run) =>
      run.length > longest.length ? run : longest,
    ),
  );
  let nextCell = null;
  for (const cell of cells.sort(
    (left, right) => getTop(right) - getTop(left),
  )) {
    if (!fixedCells.has(cell)) {
      container.insertBefore(cell, nextCell);
    }
    nextCell = cell;
  }
}
