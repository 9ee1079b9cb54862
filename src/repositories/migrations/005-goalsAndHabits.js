import { buildRecordTableSql } from './recordTable';

export default `
  ${buildRecordTableSql('category', { created_at: 'createdAt' })}
  ${buildRecordTableSql('goal', { created_at: 'createdAt' })}
  ${buildRecordTableSql('habit', { created_at: 'createdAt' })}

  ${buildRecordTableSql('habit_check', { habit_id: 'habitId', date: 'date', is_skipped: 'isSkipped' })}
  CREATE INDEX habit_check_by_habit ON habit_check (habit_id, date) WHERE deleted_at IS NULL;
  CREATE INDEX habit_check_by_date ON habit_check (date) WHERE deleted_at IS NULL;
`;
