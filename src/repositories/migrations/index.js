import accountAndOutbox from './001-accountAndOutbox';
import tasks from './002-tasks';
import events from './003-events';
import waterAndFocus from './004-waterAndFocus';
import goalsAndHabits from './005-goalsAndHabits';
import teams from './006-teams';

/**
 * Append only: `PRAGMA user_version` holds the number of applied entries. A migration that adds
 * a synced type or field must also delete 'pullCursor' from `local_state`.
 */
export const MIGRATIONS = [accountAndOutbox, tasks, events, waterAndFocus, goalsAndHabits, teams];

/** Applies the missing migrations in one transaction, so that a failure changes nothing. */
export const applyMigrations = async (connection, migrations = MIGRATIONS) => {
  const [{ user_version: version }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (version >= migrations.length) return;

  await connection.withTransactionAsync(async () => {
    await connection.execAsync(migrations.slice(version).join('\n'));
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
};
