// Steps through the app's forms that more than one test file takes.
import { getZonedTime } from '@fresh-sheet/domain/time/zonedTime';
import { screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { waitForEmailCode } from './inbox';
import { fillField, pickDateTime, pressButton, pressByRole } from './interactions';

/** Presses "Send code" and returns the code that arrives at `email`. */
async function sendCode(email: string): Promise<string> {
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Check your e-mail' });
  return waitForEmailCode(email);
}

export async function requestSignInCode(email: string, typedEmail = email): Promise<string> {
  await fillField('E-mail', typedEmail);
  return sendCode(email);
}

export async function requestClaimCode(businessEmail: string): Promise<string> {
  await pressButton(/^Claim this rink/);
  await fillField('Your role', 'General manager');
  await fillField('Business e-mail', businessEmail);
  return sendCode(businessEmail);
}

/** Opens the report form and chooses the rating 2. */
export async function startReport(): Promise<void> {
  await pressButton('File report');
  await pressByRole('radio', '2, Poor');
}

export async function fileReport(): Promise<void> {
  await startReport();
  await pressButton(/^Send report/);
}

export async function fillReviewForm(body: string): Promise<void> {
  await pressButton(/Write a review/);
  await pressByRole('radio', '5 stars');
  await fillField('Your review', body);
}

/** Asks for an intermediate goalie at a rink that is in the directory. */
export async function fillOpeningForm(
  rink: { name: string; timeZone: string },
  startsAt: number,
): Promise<void> {
  const { date, minuteOfDay } = getZonedTime(startsAt, rink.timeZone);
  await pressButton('Post opening');
  await pressButton(/^Rink: /);
  await fillField(/^Search/, rink.name);
  await pressButton(new RegExp(`^${rink.name}`));
  await pickDateTime('Date', parseISO(date));
  await pickDateTime('Start time', new Date(2027, 0, 15, 0, minuteOfDay));
  await fillField('Team name', 'Harbour Owls');
  await pressByRole('radio', 'Goalie');
  await pressByRole('radio', /^Intermediate/);
  await pressByRole('checkbox', /18 or older/);
}
