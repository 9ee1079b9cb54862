/**
 * The expected state, written without any code of the app or the server. It knows what each user
 * meant to change and the true time at which they did; of the server it learns only whether a
 * change was accepted. It never reads a timestamp that a phone or the server produced.
 */

const PARENT_FIELDS = { subtask: 'taskId', taskComment: 'taskId', habitCheck: 'habitId' };

export const MODELLED_TYPES = ['task', 'subtask', 'taskComment', 'goal', 'habit', 'habitCheck'];

/** An edit outranks a create of the same id on every field except deletion. */
const findWinningEdit = (edits, fieldName) => {
  const candidates = edits.filter(({ values }) => fieldName in values);
  const laterEdits = candidates.filter(({ isCreate }) => !isCreate);
  const outranksCreates = fieldName !== 'isDeleted' && laterEdits.length > 0;

  return (outranksCreates ? laterEdits : candidates).at(-1);
};

export const createModel = () => {
  /** In true time order: `{ changeId, userId, type, id, isCreate, values, status }`. */
  const edits = [];
  const invitedMemberIds = new Set();
  const removedMemberIds = new Set();
  let teamOwnerId = null;

  const listAcceptedEdits = (id) =>
    edits.filter((edit) => edit.id === id && edit.status === 'applied');

  const getExpectedValues = (id) => {
    const acceptedEdits = listAcceptedEdits(id);
    const fieldNames = new Set(acceptedEdits.flatMap(({ values }) => Object.keys(values)));

    return Object.fromEntries(
      [...fieldNames].map((name) => [name, findWinningEdit(acceptedEdits, name).values[name]]),
    );
  };

  const isInTeam = (userId) =>
    userId === teamOwnerId || [...invitedMemberIds].some((id) => !removedMemberIds.has(id));

  const canSee = (userId, id) => {
    const [creation] = listAcceptedEdits(id);
    if (creation === undefined) return false;

    const values = getExpectedValues(id);
    const parentField = PARENT_FIELDS[creation.type];
    if (parentField) return canSee(userId, values[parentField]);
    return values.teamId ? isInTeam(userId) : creation.userId === userId;
  };

  /** Whether the record or its task was ever meant to be in the team, where rights can differ. */
  const involvesTeam = (id) =>
    edits.some(
      (edit) =>
        edit.id === id &&
        (edit.values.teamId || (edit.values.taskId && involvesTeam(edit.values.taskId))),
    );

  const observeExchange = (userId, { method, url, request, response }) => {
    if (method === 'post' && url === '/sync') {
      for (const { changeId, status } of response.results) {
        edits.find((edit) => edit.changeId === changeId).status ??= status;
      }
    }
    if (method === 'post' && url === '/teams') teamOwnerId = userId;
    if (method === 'post' && url.endsWith('/members')) invitedMemberIds.add(request.id);
    if (method === 'delete') removedMemberIds.add(url.split('/').at(-1));
  };

  return {
    edits,
    canSee,
    getExpectedValues,
    involvesTeam,
    isInTeam,
    observeExchange,
    recordEdit: (edit) => edits.push({ ...edit, status: null }),
  };
};
