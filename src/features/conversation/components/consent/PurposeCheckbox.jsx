import {StyleSheet} from 'react-native';
import {Pressable, SelectionMark, sizes, spacing, Text} from '../../../../design-system';

export default function PurposeCheckbox({purpose: {text, isTicked}, onPress}) {
  return (
    <Pressable
      role="checkbox"
      aria-label={text}
      aria-checked={isTicked}
      haptic="selection"
      pressedScale={0.99}
      onPress={onPress}
      style={styles.row}>
      <SelectionMark isSelected={isTicked} />
      <Text variant="bodySmall" style={styles.text}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1},
});
