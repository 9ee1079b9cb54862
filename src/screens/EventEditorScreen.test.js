import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteRecord, updateRecord } from '../repositories/records';
import {
  buildTimes,
  insertEvent,
  listOccurrencesOn,
  toTestInstant,
} from '../testing/calendarFixtures';
import { getCurrentRoute, renderApp } from '../testing/renderApp';

const EVENT_ID = '22222222-2222-4222-8222-222222222222';

const renderEditor = async (fields) => {
  const app = await renderApp({
    route: 'EventEditor',
    params: { eventId: EVENT_ID, occurrenceStart: toTestInstant('11:00') },
    seed: async (database) => {
      await insertEvent(database, { id: EVENT_ID, ...fields });
      await insertEvent(database, { title: 'Lunch', ...buildTimes('12:30', '13:30') });
    },
  });
  await screen.findByDisplayValue('Review');

  return app;
};

const closeWith = async (user, buttonName) => {
  await user.press(await screen.findByRole('button', { name: buttonName }));
  await waitFor(() => expect(getCurrentRoute().name).not.toBe('EventEditor'));
};

test('a new event without a title is not saved', async () => {
  const { user, database } = await renderApp({ route: 'EventEditor' });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Give the event a title')).toBeOnTheScreen();
  expect(await listOccurrencesOn(database)).toEqual([]);
});

test('a longer duration previews the overlap that it causes', async () => {
  const { user } = await renderEditor();
  expect(await screen.findByText('Nothing else at this time')).toBeOnTheScreen();

  await user.press(screen.getByRole('radio', { name: '2 hours' }));

  expect(screen.getByText('Overlaps “Lunch” by 30 min')).toBeOnTheScreen();
});

test('saving keeps a field that changed elsewhere while the editor was open', async () => {
  const { user, database } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'Design review');
  await act(() =>
    database.write((transaction) =>
      updateRecord(transaction, 'event', EVENT_ID, { notes: 'Room 4' }),
    ),
  );

  await closeWith(user, 'Save');

  const [occurrence] = await listOccurrencesOn(database);
  expect(occurrence).toMatchObject({ title: 'Design review', notes: 'Room 4' });
});

test('saving restores an event that was deleted elsewhere while the editor was open', async () => {
  const { user, database } = await renderEditor();
  await user.paste(screen.getByLabelText('Title'), 'Design review');
  await act(() => database.write((transaction) => deleteRecord(transaction, 'event', EVENT_ID)));

  await closeWith(user, 'Save');

  const [occurrence] = await listOccurrencesOn(database);
  expect(occurrence.title).toBe('Design review');
});

test('Undo restores a deleted event', async () => {
  const { user, database } = await renderEditor();

  await closeWith(user, 'Delete event');
  expect(await listOccurrencesOn(database)).toHaveLength(1);

  await user.press(await screen.findByRole('button', { name: 'Undo' }));
  expect(await listOccurrencesOn(database)).toHaveLength(2);
});

test('deleting one occurrence keeps the next', async () => {
  const { user, database } = await renderEditor({
    recurrenceRule: 'FREQ=DAILY',
    recurrenceTimezone: 'UTC',
  });

  await user.press(screen.getByRole('button', { name: 'Delete event' }));
  await closeWith(user, 'This event');

  expect(await listOccurrencesOn(database)).toMatchObject([{ title: 'Lunch' }]);
  expect(await listOccurrencesOn(database, '2027-01-13')).toMatchObject([{ title: 'Review' }]);
});

test('an event that no longer exists is explained', async () => {
  await renderApp({ route: 'EventEditor', params: { eventId: EVENT_ID } });

  expect(await screen.findByText('This event is gone')).toBeOnTheScreen();
});
