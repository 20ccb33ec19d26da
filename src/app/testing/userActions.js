import {act, fireEvent, screen} from '@testing-library/react-native';

export function typeText(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** `valuesByLabel` maps each field's label to the text to enter. */
export async function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) {
    await typeText(label, text);
  }
}

/** Presses a control, and waits for the promises that its handler starts. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, {name});
  await act(async () => fireEvent.press(control));
}
