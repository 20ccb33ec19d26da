import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {WHITE} from '../tokens/colors';
import ListRow from './ListRow';

/** The whole row is the switch, so the touch target is the row. */
export default function SwitchRow({label, description, icon, value, onChange, isDisabled}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      subtitle={description}
      icon={icon}
      haptic="selection"
      isDisabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{false: colors.iconMuted, true: colors.primary}}
            ios_backgroundColor={colors.iconMuted}
            thumbColor={WHITE}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
