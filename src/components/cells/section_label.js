import {StyleSheet} from 'react-native';
import {AppText} from '../app_text';

export function SectionLabel({style, ...props}) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="secondaryText"
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: {paddingTop: 20, paddingBottom: 8},
});
