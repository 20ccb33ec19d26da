import {useState} from 'react';
import {Chip, SelectSheet} from '../../../design-system';

/** A filter chip that opens its `options`. The `value` undefined means that it is not applied. */
export default function SelectChip({label, title, options, value, onSelect}) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        hasChevron
        label={label}
        isSelected={value !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        isOpen={isSheetOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
