import { fireEventAsync, screen } from '@testing-library/react-native';

// Each function waits for its element, fires the event and resolves after the resulting render.

export async function pressText(text) {
  await fireEventAsync.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

export async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
