import {Keyboard, StyleSheet} from 'react-native';
import {useTheme} from '../ThemeProvider';
import {spacing} from '../tokens/layout';
import Field from './Field';
import FieldBox from './FieldBox';
import Pressable from './Pressable';
import Text from './Text';

/** A field that shows `text` and opens a picker. Its accessible name is "label: text". */
export default function PickerField({
  label,
  isLabelHidden = false,
  text,
  placeholder,
  icon: Icon,
  error,
  hint,
  isDisabled,
  onPress,
  style,
}) {
  const {colors} = useTheme();

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={isLabelHidden ? null : label} error={error} hint={hint} style={style}>
      <Pressable
        aria-label={`${label}: ${text ?? placeholder}`}
        isDisabled={isDisabled}
        pressedScale={0.99}
        onPress={handlePress}>
        <FieldBox hasError={Boolean(error)} style={styles.box}>
          <Text
            color={text ? 'textPrimary' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}>
            {text ?? placeholder}
          </Text>
          <Icon size={18} color={colors.textSecondary} />
        </FieldBox>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.xs},
  text: {flex: 1},
});
