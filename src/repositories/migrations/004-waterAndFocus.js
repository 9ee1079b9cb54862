import { buildRecordTableSql } from './recordTable';

export default `
  ${buildRecordTableSql('water_log', { logged_at: 'loggedAt', amount_ml: 'amountMl' })}
  CREATE INDEX water_log_by_time ON water_log (logged_at) WHERE deleted_at IS NULL;

  ${buildRecordTableSql('focus_session', {
    started_at: 'startedAt',
    state: 'state',
    actual_sec: 'actualSec',
  })}
  CREATE INDEX focus_session_by_start ON focus_session (started_at) WHERE deleted_at IS NULL;
  CREATE INDEX focus_session_active ON focus_session (started_at)
    WHERE deleted_at IS NULL AND state IN ('running', 'paused');
`;
