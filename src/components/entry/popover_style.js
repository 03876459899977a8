import {RADIUS} from '../theme/metrics';

/** Returns the style of a small panel that floats over the page. */
export const getPopoverStyle = theme => ({
  borderRadius: RADIUS,
  borderWidth: 1,
  borderColor: theme.border,
  backgroundColor: theme.isDark ? theme.surface : theme.background,
  boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
});
