/** Team changes. Each queues a request to /teams and stores its expected outcome at once. */
import { v5 as uuidv5 } from 'uuid';

import { queueRequest } from './queuedRequests';
import { getRecord } from './records';
import { getUser } from './users';

const buildNewRecord = (type, fields, now) => ({
  type,
  id: fields.id,
  data: { ...fields, createdAt: now, updatedAt: now, deletedAt: null },
});

const buildChangedRecord = async (source, type, id, changes) => {
  const record = await getRecord(source, type, id);
  if (record === null) throw new Error(`No ${type} record has id=${id}`);

  return { type, id, data: { ...record, ...changes } };
};

const buildOwnerFields = (teamId, user) => ({
  id: uuidv5(user.id, teamId),
  teamId,
  userId: user.id,
  inviteEmail: user.email,
  role: 'owner',
  status: 'active',
  displayName: user.displayName,
  avatarUrl: user.avatarUrl,
});

/** Returns the id of the new team. `memberLimit` holds until the server sends its own. */
export const createTeam = async (transaction, { name, colour, memberLimit }, { now }) => {
  const id = transaction.generateId();
  const user = await getUser(transaction);
  const teamFields = { id, name, colour, ownerId: user.id, memberLimit, writableUntil: null };

  await queueRequest(transaction, {
    operation: 'teams.createTeam',
    params: { id, name, colour },
    records: [
      buildNewRecord('team', teamFields, now),
      buildNewRecord('teamMember', buildOwnerFields(id, user), now),
    ],
  });
  return id;
};

/** `changes` holds `name`, `colour` or both. */
export const updateTeam = async (transaction, { teamId, changes }) =>
  queueRequest(transaction, {
    operation: 'teams.updateTeam',
    params: { teamId, ...changes },
    records: [await buildChangedRecord(transaction, 'team', teamId, changes)],
  });

/** Ending the owner's membership takes the team's tasks off Today until a pull removes them. */
export const deleteTeam = async (transaction, { teamId, ownerMemberId }, { now }) =>
  queueRequest(transaction, {
    operation: 'teams.deleteTeam',
    params: { teamId },
    records: [
      await buildChangedRecord(transaction, 'team', teamId, { deletedAt: now }),
      await buildChangedRecord(transaction, 'teamMember', ownerMemberId, { status: 'removed' }),
    ],
  });

export const inviteMember = (transaction, { teamId, email, role }, { now }) => {
  const id = transaction.generateId();
  const memberFields = {
    id,
    teamId,
    userId: null,
    inviteEmail: email,
    role,
    status: 'invited',
    displayName: null,
    avatarUrl: null,
  };

  return queueRequest(transaction, {
    operation: 'teams.inviteMember',
    params: { teamId, id, email, role },
    records: [buildNewRecord('teamMember', memberFields, now)],
  });
};

export const changeMemberRole = async (transaction, { teamId, memberId, role }) =>
  queueRequest(transaction, {
    operation: 'teams.updateMember',
    params: { teamId, memberId, role },
    records: [await buildChangedRecord(transaction, 'teamMember', memberId, { role })],
  });

export const transferOwnership = async (transaction, { teamId, memberId, ownerMemberId }) => {
  const newOwner = await buildChangedRecord(transaction, 'teamMember', memberId, { role: 'owner' });

  await queueRequest(transaction, {
    operation: 'teams.updateMember',
    params: { teamId, memberId, role: 'owner' },
    records: [
      newOwner,
      await buildChangedRecord(transaction, 'teamMember', ownerMemberId, { role: 'editor' }),
      await buildChangedRecord(transaction, 'team', teamId, { ownerId: newOwner.data.userId }),
    ],
  });
};

/** Removes a member, cancels an invitation or, with the user's own `memberId`, leaves. */
export const removeMember = async (transaction, { teamId, memberId }) =>
  queueRequest(transaction, {
    operation: 'teams.removeMember',
    params: { teamId, memberId },
    records: [await buildChangedRecord(transaction, 'teamMember', memberId, { status: 'removed' })],
  });
