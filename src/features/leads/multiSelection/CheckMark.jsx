import {StyleSheet, View} from 'react-native';
import {radius, useTheme} from '../../../design-system';
import {Check} from '../../../design-system/icons';

/** Takes the avatar's `size`, so that no text moves when the selection starts. */
export default function CheckMark({isChecked, size}) {
  const {colors} = useTheme();
  const boxColors = isChecked
    ? {borderColor: colors.primary, backgroundColor: colors.primary}
    : {borderColor: colors.iconMuted};
  return (
    <View style={[styles.centered, {width: size, height: size}]}>
      <View style={[styles.centered, styles.box, boxColors]}>
        {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  box: {width: 24, height: 24, borderRadius: radius.sm, borderWidth: 1.5},
});
