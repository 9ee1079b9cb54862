import { buildRecordTableSql } from './recordTable';

/** The list's indexes end with these, so that a search or filter reads no row that it rejects. */
const FILTER_COLUMNS = 'status, priority, team_id, assignee_id, search_text';

const INSERT_TAGS = `
  INSERT INTO task_tag (tag, task_id)
  SELECT DISTINCT value, new.id FROM json_each(new.data, '$.tags') WHERE new.deleted_at IS NULL;`;

const DELETE_TAGS = `
  DELETE FROM task_tag
  WHERE task_id = old.id AND tag IN (SELECT value FROM json_each(old.data, '$.tags'));`;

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

  -- Sort keys of the task list. 'none' sorts after every date and instant.
  ALTER TABLE task ADD COLUMN due_order GENERATED ALWAYS AS (coalesce(due_date, 'none'));
  ALTER TABLE task ADD COLUMN block_order GENERATED ALWAYS AS (coalesce(block_start, 'none'));
  ALTER TABLE task ADD COLUMN priority_order
    GENERATED ALWAYS AS (CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END);

  CREATE INDEX task_open_in_order
    ON task (due_order, block_order, priority_order, created_at, id, ${FILTER_COLUMNS})
    WHERE deleted_at IS NULL AND status <> 'done';
  CREATE INDEX task_done_in_order ON task (completed_at, id, due_order, ${FILTER_COLUMNS})
    WHERE deleted_at IS NULL AND status = 'done';

  CREATE TABLE task_tag (tag TEXT, task_id TEXT, PRIMARY KEY (tag, task_id)) WITHOUT ROWID;
  CREATE TRIGGER task_tag_insert AFTER INSERT ON task BEGIN ${INSERT_TAGS} END;
  CREATE TRIGGER task_tag_update AFTER UPDATE ON task BEGIN ${DELETE_TAGS} ${INSERT_TAGS} END;
  CREATE TRIGGER task_tag_delete AFTER DELETE ON task BEGIN ${DELETE_TAGS} END;

  ${buildRecordTableSql('subtask', { task_id: 'taskId', is_done: 'isDone', position: 'position' })}
  CREATE INDEX subtask_by_task ON subtask (task_id, position);
`;
