import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control, and lets the promises that it starts settle. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
