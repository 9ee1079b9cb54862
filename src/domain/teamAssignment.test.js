import { changeAssignee, changeTeam } from './teamAssignment';

const ASSIGNED = { teamId: 'team', assigneeId: 'jonas', responsibilityRole: 'reviewer' };
const UNASSIGNED = { teamId: 'team', assigneeId: null, responsibilityRole: null };

test('moving a task to another team clears its assignee', () => {
  expect(changeTeam(ASSIGNED, 'other team')).toEqual({ ...UNASSIGNED, teamId: 'other team' });
});

test('choosing the same team keeps the assignee', () => {
  expect(changeTeam(ASSIGNED, 'team')).toEqual(ASSIGNED);
});

test('a first assignee is responsible', () => {
  expect(changeAssignee(UNASSIGNED, 'leo').responsibilityRole).toBe('responsible');
});

test('a new assignee takes over the responsibility role', () => {
  expect(changeAssignee(ASSIGNED, 'leo')).toEqual({ ...ASSIGNED, assigneeId: 'leo' });
});

test('removing the assignee clears the responsibility role', () => {
  expect(changeAssignee(ASSIGNED, null)).toEqual(UNASSIGNED);
});
