import {StyleSheet, View} from 'react-native';
import {AppText} from '../app_text';
import {Icon} from '../icon';

/** Lists `facts`, each an `{icon, iconColor, title, description}`. */
export function FactList({facts}) {
  return (
    <View role="list" style={styles.list}>
      {facts.map(({icon, iconColor = 'accent', title, description}) => (
        <View key={title} role="listitem" style={styles.item}>
          <Icon icon={icon} color={iconColor} size={24} />
          <View style={styles.labels}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="detail" color="secondaryText">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 14, marginBottom: 24, paddingHorizontal: 4},
  item: {flexDirection: 'row', alignItems: 'center', gap: 16},
  labels: {flex: 1},
});
