import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {RADIUS} from '../theme/metrics';
import {createStylesHook} from '../theme/theme';
import {useAnnouncement} from './use_announcement';

/** The outcome of a backup or an import. Falsy `paragraphs` are left out. */
export function Notice({isError, title, paragraphs}) {
  const styles = useStyles();
  useAnnouncement([title, ...paragraphs]);
  return (
    <View
      accessible
      role="alert"
      style={[styles.notice, isError && styles.error]}>
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'danger' : 'accent'}
      />
      <View style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {paragraphs.filter(Boolean).map(paragraph => (
          <AppText key={paragraph} variant="detail" color="secondaryText">
            {paragraph}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: theme.border,
  },
  error: {borderColor: theme.danger},
  texts: {flex: 1, gap: 6},
}));
