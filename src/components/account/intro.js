import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';
import {LogoMark} from '../logo_mark';
import {createStylesHook} from '../theme/theme';

// In a shorter window, the illustration would push a form's button under the keyboard.
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 680;

/** The centred heading of an account screen. It shows the Minuted mark unless `icon` is given. */
export function Intro({icon, iconColor = 'accent', title, children}) {
  const styles = useStyles();
  const {height} = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && (
        <View style={[styles.illustration, icon && styles.iconBackground]}>
          {icon ? (
            <Icon icon={icon} color={iconColor} size={30} />
          ) : (
            <LogoMark size={64} />
          )}
        </View>
      )}
      <AppText role="heading" variant="display" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  intro: {gap: 4, marginBottom: 24},
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: 8,
  },
  iconBackground: {borderRadius: 16, backgroundColor: theme.surface},
}));
