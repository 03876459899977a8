import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {startsNewDay} from '../../../common/days';
import {getDay} from '../../../common/time';
import {DateHeading} from '../entry/date_heading';
import {EntryText} from '../entry/entry_text';
import {EntryTime} from '../entry/entry_time';
import {EntryImages} from '../images/entry_images';

/** A few read-only `entries`, laid out as in the editor. */
export function EntryExcerpt({entries, numberOfLines}) {
  return (
    <View>
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {startsNewDay(entry, entries[index - 1]) && (
            <DateHeading day={getDay(entry)} style={styles.heading} />
          )}
          <View style={styles.row}>
            <EntryTime entry={entry} />
            <View style={styles.content}>
              <EntryText text={entry.text} numberOfLines={numberOfLines} />
              <EntryImages images={entry.images} />
            </View>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {minHeight: 32},
  row: {flexDirection: 'row', paddingVertical: 5},
  content: {flex: 1},
});
