import {StyleSheet, View} from 'react-native';
import {Check} from '../icons';
import {useTheme} from '../ThemeProvider';
import {radius} from '../tokens/layout';

/** The drawing of a checkbox, or of a radio button if `isRound`. Its row carries the role. */
export default function SelectionMark({isSelected, isRound = false}) {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.mark,
        isRound && styles.round,
        {borderColor: isSelected ? colors.primary : colors.iconMuted},
        isSelected && {backgroundColor: colors.primary},
      ]}>
      {isSelected && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1.5,
  },
  round: {borderRadius: radius.full},
});
