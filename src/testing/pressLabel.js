import { screen } from '@testing-library/react-native';

/** Waits for the control whose accessible name is `label`, then presses it as `user`. */
export const pressLabel = async (user, label) => user.press(await screen.findByLabelText(label));
