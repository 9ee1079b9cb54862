import { screen } from '@testing-library/react-native';

import { getUser } from '../repositories/users';
import { renderApp } from '../testing/renderApp';

const renderOnboarding = () => renderApp({ user: { displayName: '', onboardedAt: null } });

const continueToStep = async (user, stepNumber) => {
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText(`Step ${stepNumber} of 4`);
};

const finishWith = async (user, buttonName) => {
  await user.press(screen.getByRole('button', { name: buttonName }));
  await screen.findByRole('tab', { name: 'Today' });
};

test('the four steps store their answers and request the notification permission', async () => {
  const { user, database, services } = await renderOnboarding();

  await user.paste(screen.getByLabelText('Name'), ' Ada Lovelace ');
  await continueToStep(user, 2);
  await user.press(screen.getByRole('radio', { name: '2500 ml' }));
  await continueToStep(user, 3);
  await user.press(screen.getByRole('button', { name: 'Increase Bedtime' }));
  await continueToStep(user, 4);
  await finishWith(user, 'Turn on reminders');

  expect(await getUser(database)).toMatchObject({
    displayName: 'Ada Lovelace',
    waterGoalMl: 2500,
    wakeHour: 7,
    sleepHour: 0,
  });
  expect(services.notifications.getState().permission).toBe('granted');
});

describe('a typed water goal', () => {
  const typeWaterGoal = async (text) => {
    const rendered = await renderOnboarding();
    await rendered.user.paste(screen.getByLabelText('Name'), 'Ada');
    await continueToStep(rendered.user, 2);

    await rendered.user.paste(screen.getByLabelText('Water goal in ml'), text);
    return rendered;
  };

  test('is stored', async () => {
    const { user, database } = await typeWaterGoal('4320');

    await continueToStep(user, 3);

    expect((await getUser(database)).waterGoalMl).toBe(4320);
  });

  test('outside the limits shows them and blocks Continue', async () => {
    await typeWaterGoal('20');

    expect(screen.getByText('Enter 250 to 10000 ml')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

test('Continue needs a name', async () => {
  const { user } = await renderOnboarding();

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
});

test('Skip keeps the earlier answers and the defaults of the rest', async () => {
  const { user, database, services } = await renderOnboarding();

  await user.paste(screen.getByLabelText('Name'), 'Ada');
  await continueToStep(user, 2);
  await finishWith(user, 'Skip');

  expect(await getUser(database)).toMatchObject({ displayName: 'Ada', waterGoalMl: 2000 });
  expect(services.notifications.getState().permission).toBe('undetermined');
});
