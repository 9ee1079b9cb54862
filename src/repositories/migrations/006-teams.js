import { buildRecordTableSql } from './recordTable';

export default `
  ${buildRecordTableSql('team', { created_at: 'createdAt' })}

  ${buildRecordTableSql('team_member', { team_id: 'teamId', user_id: 'userId', status: 'status' })}
  CREATE INDEX team_member_by_user ON team_member (user_id);

  ${buildRecordTableSql('task_comment', {
    task_id: 'taskId',
    author_id: 'authorId',
    created_at: 'createdAt',
  })}
  CREATE INDEX task_comment_by_task ON task_comment (task_id, created_at);
  CREATE INDEX task_comment_by_time ON task_comment (created_at);

  CREATE INDEX task_by_team ON task (team_id, status, assignee_id, deleted_at)
    WHERE deleted_at IS NULL AND team_id IS NOT NULL;
  CREATE INDEX task_by_team_completion ON task (team_id, status, completed_at, id)
    WHERE deleted_at IS NULL AND team_id IS NOT NULL;
`;
