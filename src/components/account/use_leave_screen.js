import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Goes back once `shouldLeave` is true, whether this screen or another tab caused that. */
export function useLeaveScreen(shouldLeave) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldLeave && isFocused) {
      navigation.goBack();
    }
  }, [shouldLeave, isFocused, navigation]);
}
