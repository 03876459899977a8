import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {formatCount, formatEntryCount} from '../../../common/plural';
import {formatDuration} from '../../../common/time';
import {AppText} from '../app_text';
import {IconButton} from '../controls/icon_button';
import {COLUMN_STYLE} from '../search/column_style';
import {PAGE_MARGIN, RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';

function formatSummary({entryCount, noteCount, durationMs}) {
  return [
    formatEntryCount(entryCount),
    noteCount > 1 && formatCount(noteCount, 'note'),
    durationMs > 0 && formatDuration(durationMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The date `label` and totals of a day, between buttons to the nearest days with entries. */
export function DayNavigator({label, summary, onSelectDay}) {
  const styles = useStyles();
  const renderButton = (icon, buttonLabel, day) => (
    <IconButton
      icon={icon}
      label={buttonLabel}
      disabled={!day}
      onPress={() => onSelectDay(day)}
    />
  );
  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        {renderButton(ChevronLeft, 'Previous day', summary?.previousDay)}
        <View aria-live="polite" style={styles.labels}>
          <AppText variant="strong" isCentered maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1.5}>
            {summary ? formatSummary(summary) : ' '}
          </AppText>
        </View>
        {renderButton(ChevronRight, 'Next day', summary?.nextDay)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  column: {...COLUMN_STYLE, paddingHorizontal: PAGE_MARGIN, paddingBottom: 8},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  labels: {flex: 1},
}));
