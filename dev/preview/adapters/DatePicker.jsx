import {Modal} from 'react-native';

export default function DatePicker({
  isOpen,
  value,
  minimumDate,
  isDark,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const dialogStyle = {colorScheme: isDark ? 'dark' : 'light'};

  return (
    <Modal transparent visible={isOpen} onRequestClose={onCancel}>
      <form
        className="date-dialog"
        style={dialogStyle}
        action={data => onConfirm(data.get('date'))}>
        <input
          required
          aria-label="Picked date"
          type="date"
          name="date"
          defaultValue={value}
          min={minimumDate}
        />
        <button type="button" onClick={() => onCancel()}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </Modal>
  );
}
