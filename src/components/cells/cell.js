import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Touchable} from '../controls/touchable';
import {Icon} from '../icon';

/** One row of a `CellGroup`. It is a button if it has `onPress`; `children` follow `value`. */
export function Cell({
  label,
  description,
  value,
  color = 'text',
  hasChevron,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.cell} {...props}>
      <View style={styles.labels}>
        <AppText variant={color === 'accent' ? 'strong' : 'body'} color={color}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="detail" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      )}
      {children}
      {hasChevron && (
        <Icon icon={ChevronRight} color="secondaryText" size={18} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 14,
  },
  labels: {flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 10},
  value: {flexShrink: 1, textAlign: 'right'},
});
