import {memo} from 'react';
import {Platform, Text, View} from 'react-native';
import {
  buildRows,
  getGutterWidth,
  getPhotoSize,
  LAYOUT,
} from '../../../common/snapshot';
import {formatLongDate} from '../../../common/time';
import {EntryText} from '../entry/entry_text';
import {createStylesHook} from '../theme/theme';
import {SnapshotPhoto} from './snapshot_photo';

// An output has the same size whatever the text size of the device that makes it.
const FixedText = props => <Text allowFontScaling={false} {...props} />;

const SnapshotRow = memo(function SnapshotRow({
  entry: {time, text, images},
  day,
  sourceTitle,
  isFirst,
  gutterWidth,
  columnWidth,
  onPhotoSettled,
}) {
  const styles = useStyles();
  return (
    <View style={!isFirst && (day ? styles.dayRow : styles.row)}>
      {day && (
        <View style={styles.heading}>
          <FixedText style={styles.date}>{formatLongDate(day)}</FixedText>
          <View style={styles.rule} />
        </View>
      )}
      {sourceTitle && (
        <FixedText style={[styles.source, {marginLeft: gutterWidth}]}>
          {sourceTitle}
        </FixedText>
      )}
      <View style={{paddingLeft: gutterWidth}}>
        {time && <FixedText style={styles.time}>{time}</FixedText>}
        {text !== '' && (
          <EntryText
            testID="export-text"
            text={text}
            allowFontScaling={false}
          />
        )}
        {images.length > 0 && (
          <View style={styles.photos}>
            {images.map(image => (
              <SnapshotPhoto
                key={image.id}
                image={image}
                size={getPhotoSize(image, images.length, columnWidth)}
                onSettled={onPhotoSettled}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

/**
 * Draws a snapshot with the layout of the HTML template, for the preview and for image export.
 * Its last children are the rows, one per entry.
 */
export function SnapshotView({
  ref,
  header,
  entries,
  gutterWidth = getGutterWidth(entries),
  width,
  padding,
  scale,
  onPhotoSettled,
}) {
  const styles = useStyles();
  return (
    <View
      ref={ref}
      style={[styles.page, {width, padding, transform: [{scale}]}]}>
      {header && (
        <View style={styles.header}>
          <FixedText style={styles.title}>{header.title}</FixedText>
          <FixedText style={styles.subtitle}>{header.subtitle}</FixedText>
        </View>
      )}
      {buildRows(entries).map((row, index) => (
        <SnapshotRow
          key={index}
          {...row}
          isFirst={index === 0}
          gutterWidth={gutterWidth}
          columnWidth={width - 2 * padding - gutterWidth}
          onPhotoSettled={onPhotoSettled}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  page: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    // A capture lays the text out again, and hinted glyph widths could break lines differently.
    ...Platform.select({web: {textRendering: 'geometricPrecision'}}),
  },
  header: {gap: 2, marginBottom: 24},
  title: {...theme.typography.display, color: theme.text},
  subtitle: {...theme.typography.detail, color: theme.secondaryText},
  row: {marginTop: 10},
  dayRow: {marginTop: 30},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: 10,
  },
  date: {
    ...theme.typography.label,
    fontSize: 14,
    color: theme.secondaryText,
    ...Platform.select({web: {whiteSpace: 'nowrap'}}),
  },
  rule: {flex: 1, height: 1, backgroundColor: theme.border},
  source: {...theme.typography.label, marginTop: 2, color: theme.accent},
  time: {
    ...theme.typography.time,
    position: 'absolute',
    top: 5.5,
    left: 0,
    right: 0,
    color: theme.secondaryText,
  },
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: LAYOUT.photoGap,
    paddingTop: 6,
    paddingBottom: 4,
  },
}));
