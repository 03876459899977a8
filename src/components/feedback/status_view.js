import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, useState} from 'react';
import {ActivityIndicator, ScrollView, View} from 'react-native';
import {AppText} from '../app_text';
import {Button} from '../controls/button';
import {Icon} from '../icon';
import {LogoMark} from '../logo_mark';
import {createStylesHook, useTheme} from '../theme/theme';

// Most reads finish sooner, and a spinner for them would only flicker.
const SPINNER_DELAY_MS = 300;

/** A centred empty or error state. It shows the Minuted mark unless `icon` is given. */
export function StatusView({icon, title, message, children}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}>
      <View style={styles.illustration}>
        {icon ? (
          <Icon icon={icon} color="secondaryText" size={28} />
        ) : (
          <LogoMark />
        )}
      </View>
      <AppText variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      {message && (
        <AppText
          variant="detail"
          color="secondaryText"
          isCentered
          style={styles.message}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function ErrorView({onRetry, ...props}) {
  return (
    <StatusView icon={CircleAlert} {...props}>
      <Button label="Try again" onPress={() => onRetry()} />
    </StatusView>
  );
}

export function LoadingView() {
  const styles = useStyles();
  const theme = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.container}>
      {isVisible && (
        <ActivityIndicator
          aria-label="Loading"
          color={theme.accent}
          size="large"
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    paddingBottom: 120,
  },
  illustration: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 16,
    borderRadius: 16,
    backgroundColor: theme.surface,
  },
  title: {maxWidth: 272},
  message: {width: '100%', maxWidth: 340},
  actions: {gap: 8, marginTop: 16},
}));
