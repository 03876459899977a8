import Clipboard from '@react-native-clipboard/clipboard';

export async function writeText(text) {
  Clipboard.setString(text);
}
