import {StyleSheet, View} from 'react-native';
import {spacing} from '../tokens/layout';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

/** `options` is `[{value, label, description?, icon?}]`. A choice calls `onClose`, then `onSelect`. */
export default function SelectSheet({options, value, onSelect, onClose, ...sheetProps}) {
  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map(({value: optionValue, ...option}) => (
          <OptionRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => selectValue(optionValue)}
            {...option}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
