import { MY_MEMBER_IDS_SQL } from './teams';
import { PERSONAL_TEAM_ID } from '../domain/taskFilters';
import { normalizeSearchText } from '../domain/text';

const JSON_VALUES = '(SELECT value FROM json_each(?))';

/** A team that the user left or deleted offline keeps its tasks on the device until the next pull. */
const VISIBLE_TASK_SQL = `deleted_at IS NULL AND (team_id IS NULL OR team_id IN (
  SELECT team_id FROM team_member WHERE id IN (${MY_MEMBER_IDS_SQL})))`;

const matchAnyValue = (sql, values = []) =>
  values.length > 0 ? [{ sql, params: [JSON.stringify(values)] }] : [];

/** `instr` has no wildcards, so '%' and '_' in `searchText` are ordinary characters. */
const matchEveryWord = (searchText = '') =>
  normalizeSearchText(searchText)
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({ sql: 'instr(search_text, ?) > 0', params: [word] }));

const matchDueRange = (range) =>
  range ? [{ sql: 'due_order BETWEEN ? AND ?', params: [range.firstDate, range.lastDate] }] : [];

/** Returns `{ sql, params }` for a WHERE clause over `task`. Every criterion is optional. */
export const buildTaskCondition = (criteria) => {
  const conditions = [
    { sql: VISIBLE_TASK_SQL, params: [] },
    ...matchAnyValue(`priority IN ${JSON_VALUES}`, criteria.priorities),
    ...matchAnyValue(`status IN ${JSON_VALUES}`, criteria.statuses),
    ...matchAnyValue(
      `coalesce(team_id, '${PERSONAL_TEAM_ID}') IN ${JSON_VALUES}`,
      criteria.teamIds,
    ),
    ...matchAnyValue(`assignee_id IN ${JSON_VALUES}`, criteria.assigneeIds),
    ...matchAnyValue(
      `id IN (SELECT task_id FROM task_tag WHERE tag IN ${JSON_VALUES})`,
      criteria.tags,
    ),
    ...matchDueRange(criteria.dueRange),
    ...matchEveryWord(criteria.searchText),
  ];

  return {
    sql: conditions.map(({ sql }) => sql).join(' AND '),
    params: conditions.flatMap(({ params }) => params),
  };
};
