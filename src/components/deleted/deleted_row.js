import {View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Touchable} from '../controls/touchable';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {describeItem, formatDaysLeft, getItemTitle} from './labels';

export function DeletedRow({item, onOpen, onRestore}) {
  const styles = useStyles();
  const isNote = item.kind === 'note';
  return (
    <View testID="deleted-row" style={[styles.card, isNote && styles.noteCard]}>
      <Touchable
        accessibilityHint="Shows the entries"
        style={styles.summary}
        onPress={() => onOpen(item)}>
        <AppText variant={isNote ? 'strong' : 'body'} numberOfLines={2}>
          {getItemTitle(item)}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {describeItem(item)}
        </AppText>
        {item.kind !== 'conflict' && (
          <AppText variant="caption" color="secondaryText">
            {formatDaysLeft(item)}
          </AppText>
        )}
      </Touchable>
      <Button variant="plain" label="Restore" onPress={() => onRestore(item)} />
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 10,
    paddingRight: 4,
    borderRadius: RADIUS,
    backgroundColor: theme.surface,
  },
  noteCard: {backgroundColor: theme.card},
  summary: {flex: 1, gap: 3, padding: 14, paddingRight: 4},
}));
