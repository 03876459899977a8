import {observer} from 'mobx-react';
import {View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {formatShortDate} from '../../../common/time';
import {AppText} from '../app_text';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {SwitchCell} from '../cells/switch_cell';
import {Touchable} from '../controls/touchable';
import {useStore} from '../store_context';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {getRangeLabel} from './range_picker';

const TIME_STYLE_LABELS = {
  clock: 'Clock time',
  seconds: 'With seconds',
  elapsed: 'Elapsed',
};

function describeRange(session, today) {
  if (session.range !== 'days') {
    return getRangeLabel(session, session.range);
  }
  const days = [...session.chosenDays];
  return days.length === 1
    ? formatShortDate(days[0], today)
    : formatCount(days.length, 'day');
}

// Stays in place while timestamps are off, so the switch above does not move under the finger.
const TimeStylePicker = observer(({session}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Time style" style={styles.row}>
      {Object.entries(TIME_STYLE_LABELS).map(([timeStyle, label]) => {
        const isSelected = timeStyle === session.timeStyle;
        return (
          <Touchable
            key={timeStyle}
            role="radio"
            aria-checked={isSelected}
            disabled={!session.includesTimestamps}
            style={styles.option}
            onPress={() => session.updateOptions({timeStyle})}>
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="label"
                color={isSelected ? 'chipText' : 'secondaryText'}
                isCentered
                maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});

export const ExportOptions = observer(({session, onPressRange}) => {
  const {clock} = useStore();
  return (
    <CellGroup>
      <SwitchCell
        label="Include timestamps"
        isOn={session.includesTimestamps}
        onChange={isOn => session.setIncludesTimestamps(isOn)}
      />
      <TimeStylePicker session={session} />
      {!session.request.noteId && (
        <SwitchCell
          label="Include note titles"
          isOn={session.includesNoteTitles}
          onChange={includesNoteTitles =>
            session.updateOptions({includesNoteTitles})
          }
        />
      )}
      <Cell
        testID="export-range"
        label="Range"
        value={describeRange(session, clock.today)}
        hasChevron
        onPress={onPressRange}
      />
    </CellGroup>
  );
});

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
  },
  pill: {
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedPill: {
    borderColor: theme.accent,
    backgroundColor: theme.chipBackground,
  },
}));
