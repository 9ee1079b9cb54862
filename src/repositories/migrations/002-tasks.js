import { buildRecordTableSql } from './recordTable';

export default `
  ${buildRecordTableSql('task', {
    status: 'status',
    priority: 'priority',
    due_date: 'dueDate',
    block_start: 'blockStart',
    block_end: 'blockEnd',
    reminder_min: 'reminderMin',
    completed_at: 'completedAt',
    created_at: 'createdAt',
    team_id: 'teamId',
    assignee_id: 'assigneeId',
  })}
  CREATE INDEX task_by_due_date ON task (due_date) WHERE deleted_at IS NULL;
  CREATE INDEX task_by_block_end ON task (block_end) WHERE deleted_at IS NULL;
  CREATE INDEX task_by_completion ON task (completed_at) WHERE deleted_at IS NULL;

  ${buildRecordTableSql('subtask', { task_id: 'taskId', is_done: 'isDone', position: 'position' })}
  CREATE INDEX subtask_by_task ON subtask (task_id, position);
`;
