import { buildRecordTableSql } from './recordTable';

// `row` is NEW or OLD. The origin date and the block length equal those in domain/habitCheckLog.js.
const getDayNumberSql = (row) =>
  `CAST(julianday(${row}.date) - julianday('1899-12-31') AS INTEGER)`;
const getBlockIndexSql = (row) => `${getDayNumberSql(row)} / 28`;
const getBitSql = (row) => `(1 << (${getDayNumberSql(row)} % 28))`;

const SET_NEW_BIT_SQL = `
  INSERT INTO habit_check_block (habit_id, block_index, done_mask, skipped_mask)
  SELECT
    NEW.habit_id,
    ${getBlockIndexSql('NEW')},
    iif(NEW.is_skipped, 0, ${getBitSql('NEW')}),
    iif(NEW.is_skipped, ${getBitSql('NEW')}, 0)
  WHERE NEW.deleted_at IS NULL
  ON CONFLICT (habit_id, block_index) DO UPDATE SET
    done_mask = done_mask | excluded.done_mask,
    skipped_mask = skipped_mask | excluded.skipped_mask;`;

const CLEAR_OLD_BIT_SQL = `
  UPDATE habit_check_block SET
    done_mask = done_mask & ~${getBitSql('OLD')},
    skipped_mask = skipped_mask & ~${getBitSql('OLD')}
  WHERE habit_id = OLD.habit_id AND block_index = ${getBlockIndexSql('OLD')};`;

/**
 * `habit_check_block` is not synced. It mirrors `habit_check` as bit masks, and triggers keep it
 * current for every writer: a tap, an Undo, a pull and a rejected change.
 */
export default `
  ${buildRecordTableSql('category', { created_at: 'createdAt' })}
  ${buildRecordTableSql('goal', { created_at: 'createdAt' })}
  ${buildRecordTableSql('habit', { created_at: 'createdAt' })}

  ${buildRecordTableSql('habit_check', { habit_id: 'habitId', date: 'date', is_skipped: 'isSkipped' })}
  CREATE INDEX habit_check_by_date ON habit_check (date) WHERE deleted_at IS NULL;

  CREATE TABLE habit_check_block (
    habit_id TEXT NOT NULL,
    block_index INTEGER NOT NULL,
    done_mask INTEGER NOT NULL,
    skipped_mask INTEGER NOT NULL,
    PRIMARY KEY (habit_id, block_index)
  ) WITHOUT ROWID;

  CREATE TRIGGER habit_check_after_insert AFTER INSERT ON habit_check
  BEGIN ${SET_NEW_BIT_SQL} END;

  CREATE TRIGGER habit_check_after_update AFTER UPDATE ON habit_check
  BEGIN ${CLEAR_OLD_BIT_SQL} ${SET_NEW_BIT_SQL} END;

  CREATE TRIGGER habit_check_after_delete AFTER DELETE ON habit_check
  BEGIN ${CLEAR_OLD_BIT_SQL} END;
`;
