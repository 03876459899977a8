import {getDay, MINUTE_MS} from '../../common/time';
import {FeatureStore} from './models/FeatureStore';

/** The device's current date and 12/24-hour setting, as observable values. */
export const Clock = FeatureStore.named('Clock')
  .volatile(() => ({today: null, uses24HourClock: true}))
  .views(self => ({
    /** Returns `{createdAt, tzOffsetMin}` for this instant. */
    getTimestamp() {
      const createdAt = Date.now();
      return {
        createdAt,
        tzOffsetMin: self.services.locale.getTzOffsetMin(createdAt),
      };
    },
  }))
  .actions(self => {
    let timer;
    return {
      start() {
        self.refreshValues();
        self.addCleanup(self.services.lifecycle.subscribe(self.refreshValues));
        self.addCleanup(() => clearTimeout(timer));
      },
      refreshValues() {
        self.today = getDay(self.getTimestamp());
        self.uses24HourClock = self.services.locale.uses24HourClock();
        clearTimeout(timer);
        timer = setTimeout(
          self.refreshValues,
          MINUTE_MS - (Date.now() % MINUTE_MS),
        );
      },
    };
  });
