import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {View} from 'react-native';
import {formatCount, formatEntryCount} from '../../../common/plural';
import {Calendar} from '../calendar/calendar';
import {formatMonth, getMonth} from '../calendar/month_grid';
import {Cell} from '../cells/cell';
import {CellGroup} from '../cells/cell_group';
import {Button} from '../controls/button';
import {Icon} from '../icon';

export const getRangeLabel = (session, range) =>
  ({
    all: session.request.noteId ? 'Whole note' : 'All results',
    selection: 'Selected entries',
    days: 'Chosen days',
  })[range];

const RangeOption = observer(({session, range, ...props}) => {
  const label = getRangeLabel(session, range);
  const isSelected = session.range === range;
  return (
    <Cell
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      label={label}
      onPress={() => session.updateOptions({range})}
      {...props}>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'secondaryText'}
      />
    </Cell>
  );
});

const DayPicker = observer(({session}) => {
  const {days, chosenDays} = session;
  const [month, setMonth] = useState(getMonth(days.at(-1)));
  const monthDays = days.filter(day => getMonth(day) === month);
  const isMonthChosen =
    monthDays.length > 0 && monthDays.every(day => chosenDays.has(day));
  return (
    <View>
      <Calendar
        markedDays={days}
        selectedDays={chosenDays}
        initialDay={days.at(-1)}
        onSelectDay={day => days.includes(day) && session.toggleDays([day])}
        onChangeMonth={setMonth}
      />
      <Button
        variant="plain"
        label={`${isMonthChosen ? 'Clear' : 'Choose all of'} ${formatMonth(month)}`}
        disabled={monthDays.length === 0}
        onPress={() => session.toggleDays(monthDays)}
      />
    </View>
  );
});

export const RangePicker = observer(({session}) => {
  const {allEntries, chosenDays, entries, range, selectedEntries} = session;
  const hasSelection = selectedEntries.length > 0;
  return (
    <>
      <View role="radiogroup" aria-label="Range">
        <CellGroup>
          <RangeOption
            session={session}
            range="all"
            description={formatEntryCount(allEntries.length)}
          />
          {Boolean(session.request.noteId) && (
            <RangeOption
              session={session}
              range="selection"
              disabled={!hasSelection}
              description={
                hasSelection
                  ? formatEntryCount(selectedEntries.length)
                  : 'Select entries in the note first'
              }
            />
          )}
          <RangeOption
            session={session}
            range="days"
            disabled={allEntries.length === 0}
            description={
              range === 'days' && chosenDays.size > 0
                ? `${formatCount(chosenDays.size, 'day')}, ${formatEntryCount(entries.length)}`
                : 'Choose from the days that have entries'
            }
          />
        </CellGroup>
      </View>
      {range === 'days' && <DayPicker session={session} />}
    </>
  );
});
