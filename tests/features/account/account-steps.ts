import { screen } from '@testing-library/react-native';

import { advanceTime } from '@tests/support/render-app';
import { openTab, pressButton, type User } from '@tests/support/steps';

export async function signOut(user: User) {
  await openTab(user, 'Account');
  await pressButton(user, 'Sign out');
  await pressButton(user, 'Yes, sign out');
  await advanceTime(0);
}

export async function deleteAccount(user: User, confirmationText = 'DELETE') {
  await openTab(user, 'Account');
  await pressButton(user, 'Delete account');
  await user.paste(screen.getByLabelText('Type DELETE to confirm'), confirmationText);
  await pressButton(user, 'Delete my account');
  await advanceTime(0);
}
