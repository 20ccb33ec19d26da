import SelectOptions from './SelectOptions';
import Sheet from './Sheet';

/** `options` is `[{value, label, description?, icon?}]`. A choice calls `onClose`, then `onSelect`. */
export default function SelectSheet({options, value, onSelect, onClose, ...sheetProps}) {
  function selectValue(selectedValue) {
    onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <SelectOptions options={options} value={value} onSelect={selectValue} />
    </Sheet>
  );
}
