import {useIsFocused} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {addDays, formatLongDate} from '../../../common/time';
import {Button} from '../../components/controls/button';
import {IconButton} from '../../components/controls/icon_button';
import {CalendarSheet} from '../../components/day/calendar_sheet';
import {DayNavigator} from '../../components/day/day_navigator';
import {StatusView} from '../../components/feedback/status_view';
import {ScreenHeader} from '../../components/header/screen_header';
import {Screen} from '../../components/screen';
import {ExportResultsButton} from '../../components/search/export_results_button';
import {ResultsView} from '../../components/search/results_view';
import {
  hasCommandModifier,
  useKeyListener,
} from '../../components/search/use_key_listener';
import {useResultList} from '../../components/search/use_result_list';
import {useStore} from '../../components/store_context';
import {createDaySource} from '../../stores/results/result_sources';
import {isValidDay} from '../../utils/day_validation';

function getTitle(day, today) {
  return {[today]: 'Today', [addDays(today, -1)]: 'Yesterday'}[day] ?? 'Day';
}

const DayView = observer(({day, onSelectDay}) => {
  const {today} = useStore().clock;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const resultList = useResultList(useMemo(() => createDaySource(day), [day]));
  const {summary} = resultList.state;

  useKeyListener(event => {
    const targetDay = {
      ArrowLeft: summary?.previousDay,
      ArrowRight: summary?.nextDay,
    }[event.key];
    if (targetDay && !hasCommandModifier(event)) {
      onSelectDay(targetDay);
    }
  }, useIsFocused());

  const headerButtons = (
    <>
      <IconButton
        icon={CalendarDays}
        label="Calendar"
        onPress={() => setIsCalendarOpen(true)}
      />
      <ExportResultsButton resultList={resultList} />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={getTitle(day, today)} right={headerButtons} />
      }>
      <DayNavigator
        label={formatLongDate(day, {
          includeYear: day.slice(0, 4) !== today.slice(0, 4),
        })}
        summary={summary}
        onSelectDay={onSelectDay}
      />
      <ResultsView resultList={resultList} hidesDates>
        <StatusView
          icon={CalendarDays}
          title="No entries on this day"
          message="The calendar marks the days on which you wrote."
        />
      </ResultsView>
      {isCalendarOpen && (
        <CalendarSheet
          day={day}
          onClose={() => setIsCalendarOpen(false)}
          onSelectDay={selectedDay => {
            setIsCalendarOpen(false);
            onSelectDay(selectedDay);
          }}
        />
      )}
    </Screen>
  );
});

export function DayScreen({navigation, route}) {
  const {clock} = useStore();
  const day = route.params?.day;
  const selectDay = selectedDay => navigation.setParams({day: selectedDay});
  if (isValidDay(day)) {
    return <DayView day={day} onSelectDay={selectDay} />;
  }
  return (
    <Screen header={<ScreenHeader title="Day" />}>
      <StatusView
        icon={CalendarX}
        title="This date does not exist"
        message="The link may be mistyped or incomplete.">
        <Button label="Go to today" onPress={() => selectDay(clock.today)} />
      </StatusView>
    </Screen>
  );
}
