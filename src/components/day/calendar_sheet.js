import {observer} from 'mobx-react';
import {useMemo, useState} from 'react';
import {createMonthSource} from '../../stores/results/result_sources';
import {Calendar} from '../calendar/calendar';
import {getMonth} from '../calendar/month_grid';
import {Button} from '../controls/button';
import {useResultList} from '../search/use_result_list';
import {Sheet} from '../sheets/sheet';
import {useStore} from '../store_context';

/** A calendar that opens on `day` and marks the days that have entries in any note. */
export const CalendarSheet = observer(({day, onSelectDay, onClose}) => {
  const {clock} = useStore();
  const [month, setMonth] = useState(getMonth(day));
  const resultList = useResultList(
    useMemo(() => createMonthSource(month), [month]),
  );
  const {summary: markedDays, hasFailed} = resultList.state;
  return (
    <Sheet
      title="Go to a day"
      onClose={onClose}
      footer={
        <>
          {hasFailed && (
            <Button
              variant="plain"
              label="Days with entries could not be read. Try again"
              onPress={() => resultList.refreshItems()}
            />
          )}
          <Button
            variant="secondary"
            label="Today"
            onPress={() => onSelectDay(clock.today)}
          />
        </>
      }>
      <Calendar
        initialDay={day}
        markedDays={markedDays}
        selectedDays={[day]}
        onSelectDay={onSelectDay}
        onChangeMonth={setMonth}
      />
    </Sheet>
  );
});
