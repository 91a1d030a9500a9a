import { fireEventAsync, screen } from '@testing-library/react-native';

/** Presses the confirming button of the open question, whose label often repeats that of the button behind it. */
export async function confirmQuestion() {
  await fireEventAsync.press(await screen.findByTestId('confirm-button'));
}
