import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from '../app_text';

/** Text that screen readers announce when it appears or changes. `children` is one string. */
export function LiveText({isError, children, ...props}) {
  // Browsers announce by role; phones need this call.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <AppText
      role={isError ? 'alert' : 'status'}
      color={isError ? 'danger' : 'secondaryText'}
      {...props}>
      {children}
    </AppText>
  );
}
