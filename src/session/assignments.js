import { getTaskRoute } from '../domain/reminderContent';
import i18n from '../locales';
import { takeNewAssignments } from '../repositories/assignments';

/** Joining a team can bring many assignments at once; the unread badges show the rest. */
const MAX_ANNOUNCEMENT_COUNT = 5;

const buildPayload = (task) => ({
  id: `assignment:${task.id}`,
  kind: 'team',
  title: i18n.t('reminders.assignment.title'),
  body: task.title,
  route: getTaskRoute(task),
  fireAt: task.assignedAt,
});

/** Tells the user of the open tasks in pulled `records` that someone else has just assigned them. */
export const announceAssignments = async ({ database, pushGateway, records, isFirstPull }) => {
  const tasksAssignedByOthers = records
    .filter(({ type, data }) => type === 'task' && data?.assignedAt)
    .map(({ data }) => data)
    .filter(({ assignedById }) => assignedById !== database.userId);
  if (tasksAssignedByOthers.length === 0) return;

  const newTasks = await database.write((transaction) =>
    takeNewAssignments(transaction, tasksAssignedByOthers),
  );
  if (isFirstPull) return;

  const openTasks = newTasks.filter(({ status, deletedAt }) => status !== 'done' && !deletedAt);
  for (const task of openTasks.slice(-MAX_ANNOUNCEMENT_COUNT)) {
    await pushGateway.send(database.userId, buildPayload(task));
  }
};
