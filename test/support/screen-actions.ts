import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function typeText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Types `text` and presses the keyboard's return key. */
export async function submitText(label, text) {
  await typeText(label, text);
  await fireEvent(screen.getByLabelText(label), 'submitEditing');
}

export async function selectOption(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}
