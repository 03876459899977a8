import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {PAGE_MARGIN, TOUCH_TARGET_SIZE} from '../theme/metrics';
import {formatStatusLine, getStatusMessage} from './sync_messages';

/** One line above the notes list, shown only while something waits or needs attention. */
export const SyncStatusLine = observer(() => {
  const {sync} = useStore();
  const navigation = useNavigation();
  const text = formatStatusLine(sync);
  if (text === null) {
    return null;
  }
  const needsSignIn = sync.status === 'needsSignIn';
  const color = needsSignIn ? 'accent' : 'secondaryText';
  return (
    <Touchable
      testID="sync-status-line"
      style={styles.line}
      onPress={() => navigation.navigate(needsSignIn ? 'SignIn' : 'Settings')}>
      <Icon icon={getStatusMessage(sync).icon} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: 8,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
