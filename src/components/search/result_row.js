import {memo, useLayoutEffect, useMemo, useRef} from 'react';
import {View} from 'react-native';
import {formatCount} from '../../../common/plural';
import {buildExcerpt} from '../../utils/search_excerpt';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {EntryText} from '../entry/entry_text';
import {EntryTime, useGutterWidth} from '../entry/entry_time';
import {StoredImage} from '../images/stored_image';
import {TOUCH_TARGET_SIZE} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {ROW_PADDING} from './column_style';
import {NoteLabel} from './note_label';

function Thumbnails({images}) {
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={formatCount(images.length, 'image')}
      style={styles.thumbnails}>
      {images.map(image => (
        <View key={image.id} style={styles.thumbnail}>
          <StoredImage image={image} contentFit="cover" />
        </View>
      ))}
    </View>
  );
}

/** One entry in a list of results. With `item.terms` it shows the text around their matches. */
export const ResultRow = memo(
  ({item, dateLabel, takesFocus, onFocus, onOpen}) => {
    const styles = useStyles();
    const gutterWidth = useGutterWidth();
    const rowRef = useRef(null);
    const {key, entry, noteTitle, terms} = item;
    const {text} = entry;
    const textProps = useMemo(
      () => (terms ? buildExcerpt(text, terms) : {text}),
      [text, terms],
    );

    useLayoutEffect(() => {
      if (takesFocus) {
        rowRef.current.focus({preventScroll: true});
        rowRef.current.scrollIntoView({block: 'nearest'});
        // A recycled row that already has the focus gets no focus event.
        onFocus(key);
      }
    }, [takesFocus, key, onFocus]);

    return (
      <Touchable
        ref={rowRef}
        testID="result-row"
        accessibilityHint="Opens this entry in its note"
        style={styles.row}
        onFocus={() => onFocus(key)}
        onPress={() => onOpen(entry)}>
        <View style={{width: gutterWidth}}>
          <EntryTime entry={entry} />
          {dateLabel && (
            <AppText variant="time" color="secondaryText" style={styles.date}>
              {dateLabel}
            </AppText>
          )}
        </View>
        <View style={styles.content}>
          {text !== '' && <EntryText {...textProps} />}
          {entry.images.length > 0 && <Thumbnails images={entry.images} />}
          {noteTitle && <NoteLabel title={noteTitle} />}
        </View>
      </Touchable>
    );
  },
);

const useStyles = createStylesHook(theme => ({
  row: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 7,
    // The focus ring stays inside the row, where no neighbour or list edge clips it.
    outlineOffset: -2,
  },
  date: {marginTop: -2, paddingRight: 10, fontSize: 12, lineHeight: 16},
  content: {flex: 1, gap: 2},
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    marginVertical: 4,
  },
  thumbnail: {
    width: 104,
    height: 78,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: theme.surface,
  },
}));
