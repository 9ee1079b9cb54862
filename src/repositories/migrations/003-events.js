import { buildRecordTableSql } from './recordTable';

export default `
  ${buildRecordTableSql('event', {
    start_at: 'start',
    end_at: 'end',
    recurrence_rule: 'recurrenceRule',
  })}
  CREATE INDEX event_by_end ON event (end_at, start_at) WHERE deleted_at IS NULL;

  ${buildRecordTableSql('event_exception', {
    event_id: 'eventId',
    original_start: 'originalStart',
    start_at: 'start',
    end_at: 'end',
  })}
  CREATE INDEX event_exception_by_event ON event_exception (event_id, original_start);
`;
