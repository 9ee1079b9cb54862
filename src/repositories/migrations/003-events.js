import { buildRecordTableSql } from './recordTable';

// A span that overlaps a range either starts at most 7 days before it, or is in a small partial
// index of long and recurring spans. Neither lookup grows with the account's history.
export default `
  ${buildRecordTableSql('event', {
    start_at: 'start',
    end_at: 'end',
    recurrence_rule: 'recurrenceRule',
  })}
  CREATE INDEX event_by_start ON event (start_at, end_at)
    WHERE deleted_at IS NULL AND recurrence_rule IS NULL;
  CREATE INDEX event_long ON event (end_at)
    WHERE deleted_at IS NULL AND julianday(end_at) - julianday(start_at) > 7;
  CREATE INDEX event_recurring ON event (start_at)
    WHERE deleted_at IS NULL AND recurrence_rule IS NOT NULL;

  ${buildRecordTableSql('event_exception', {
    event_id: 'eventId',
    original_start: 'originalStart',
    start_at: 'start',
    end_at: 'end',
  })}
  CREATE INDEX event_exception_by_event ON event_exception (event_id, original_start);
  CREATE INDEX event_exception_by_end ON event_exception (end_at, start_at)
    WHERE deleted_at IS NULL;

  CREATE INDEX task_by_block_range ON task (block_start, block_end)
    WHERE deleted_at IS NULL AND block_start IS NOT NULL;
  CREATE INDEX task_long_block ON task (block_end)
    WHERE deleted_at IS NULL AND julianday(block_end) - julianday(block_start) > 7;
`;
