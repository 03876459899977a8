import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polygon} from 'react-native-svg';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';
import {useStore} from '../store_context';
import {RADIUS} from '../theme/metrics';
import {APP_THEMES, createStylesHook, ThemeContext} from '../theme/theme';

const THEME_LABELS = {
  light: 'Light',
  dark: 'Dark',
  system: 'System',
  paper: 'Paper',
  solarized: 'Solarized',
  midnight: 'Midnight',
};

function ThemePreview({isSplit}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.preview}>
      {isSplit && (
        <Svg
          style={StyleSheet.absoluteFill}
          width="100%"
          height="100%"
          viewBox="0 0 10 10"
          preserveAspectRatio="none">
          <Polygon
            points="7,0 10,0 10,10 4,10"
            fill={APP_THEMES.dark.background}
          />
        </Svg>
      )}
      <View style={styles.sample}>
        <AppText variant="time" color="accent" allowFontScaling={false}>
          09:41
        </AppText>
        <AppText
          variant="title"
          allowFontScaling={false}
          style={styles.sampleText}>
          Aa
        </AppText>
      </View>
    </View>
  );
}

const ThemeTile = observer(({themeName}) => {
  const {settings} = useStore();
  const navigation = useNavigation();
  const styles = useStyles();
  const label = THEME_LABELS[themeName];
  const isLocked = settings.isThemeLocked(themeName);
  const isSelected = settings.effectiveTheme === themeName;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? 'Needs Minuted Pro' : undefined}
      radius={RADIUS + 4}
      style={styles.tile}
      onPress={() =>
        isLocked
          ? navigation.navigate('Upgrade')
          : settings.updateValues({theme: themeName})
      }>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <ThemeContext value={APP_THEMES[themeName] ?? APP_THEMES.light}>
          <ThemePreview isSplit={themeName === 'system'} />
        </ThemeContext>
      </View>
      <View style={styles.label}>
        {isLocked && (
          <View testID="theme-lock">
            <Icon icon={Lock} size={13} />
          </View>
        )}
        <AppText variant="caption" maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

export function ThemePicker() {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.grid}>
      {Object.keys(THEME_LABELS).map(themeName => (
        <ThemeTile key={themeName} themeName={themeName} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(theme => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, margin: -4},
  tile: {flexGrow: 1, flexBasis: '30%', paddingBottom: 4},
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS + 4,
  },
  selectedRing: {borderColor: theme.accent},
  preview: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS,
    backgroundColor: theme.background,
  },
  sample: {paddingHorizontal: 10, paddingTop: 8, paddingBottom: 12},
  sampleText: {fontWeight: '400'},
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    marginTop: 2,
  },
}));
