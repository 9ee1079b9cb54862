import { buildRecordTableSql } from './recordTable';

export default `
  CREATE TABLE local_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    change_id TEXT NOT NULL,
    operation TEXT NOT NULL,
    params TEXT NOT NULL,
    record_type TEXT,
    record_id TEXT,
    is_create INTEGER NOT NULL,
    fields TEXT NOT NULL,
    updated_at TEXT,
    previous_data TEXT NOT NULL
  );
  CREATE INDEX outbox_by_change ON outbox (change_id);
  CREATE INDEX outbox_by_record ON outbox (record_type, record_id);

  ${buildRecordTableSql('user')}
  ${buildRecordTableSql('subscription')}

  ${buildRecordTableSql('chat_message', { created_at: 'createdAt' })}
  CREATE INDEX chat_message_by_time ON chat_message (created_at);
`;
