import {act, fireEvent, screen} from '@testing-library/react-native';

/** `valuesByLabel` maps each field's label to the text to enter. */
export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

/** Presses a control, and waits for the validation and mocked requests that follow. */
export async function pressControl(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
}
