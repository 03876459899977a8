import inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import inter600 from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import mono400 from '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';
import mono600 from '@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf';
import serif400 from '@expo-google-fonts/source-serif-4/400Regular/SourceSerif4_400Regular.ttf';
import serif600 from '@expo-google-fonts/source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf';
import {Asset} from 'expo-asset';
import {File} from 'expo-file-system';
import {FONT_WEIGHTS} from '../../common/fonts';

const FONT_MODULES = {
  Inter: {400: inter400, 600: inter600},
  'Source Serif 4': {400: serif400, 600: serif600},
  'JetBrains Mono': {400: mono400, 600: mono600},
};

async function loadFontFace(family, weight) {
  // In a release build this resolves to the bundled file and uses no network.
  const {localUri} = await Asset.fromModule(
    FONT_MODULES[family][weight],
  ).downloadAsync();
  const data = await new File(localUri).base64();
  return `@font-face { font-family: "${family}"; font-weight: ${weight}; src: url(data:font/ttf;base64,${data}); }`;
}

/** Builds `@font-face` rules that embed `fontFamilies` for the converter's web view. */
export async function loadFontCss(fontFamilies) {
  const rules = await Promise.all(
    fontFamilies.flatMap(family =>
      FONT_WEIGHTS.map(weight => loadFontFace(family, weight)),
    ),
  );
  // These files map tabular digits to private-use characters, which PDF readers would copy.
  return [...rules, '.time { font-variant-numeric: normal; }'].join('\n');
}
