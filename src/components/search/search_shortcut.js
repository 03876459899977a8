import {useNavigation} from '@react-navigation/native';
import {isSearchShortcut, useKeyListener} from './use_key_listener';

/** Opens Search on Ctrl+K or Cmd+K. */
export function SearchShortcut() {
  const navigation = useNavigation();
  useKeyListener(event => {
    if (isSearchShortcut(event)) {
      event.preventDefault();
      navigation.navigate('Search');
    }
  });
  return null;
}
