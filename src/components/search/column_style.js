import {EDITOR_MAX_WIDTH, PAGE_MARGIN} from '../theme/metrics';

/** Half of the page margin lies inside a row, where its hover and focus shapes cover it. */
export const ROW_PADDING = PAGE_MARGIN / 2;

/** Centres content that has `ROW_PADDING` in a column as wide as the editor's. */
export const COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: EDITOR_MAX_WIDTH,
  paddingHorizontal: PAGE_MARGIN - ROW_PADDING,
};
