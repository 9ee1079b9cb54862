import { createTeam, inviteMember, removeMember } from '../src/repositories/teamRequests';

export const createSharedTeam = (phone) =>
  phone.write((transaction, context) =>
    createTeam(transaction, { name: 'Shared', colour: 'green', memberLimit: 5 }, context),
  );

/** The owner invites or removes the guest, and the guest leaves, going by what the phone holds. */
export const changeMembership = async ({ phone, random, guestEmail }) => {
  const [team] = await phone.listRecords('team');
  if (!team) return;

  const guest = (await phone.listRecords('teamMember')).find(
    ({ inviteEmail, status }) => inviteEmail === guestEmail && status !== 'removed',
  );

  if (guest) {
    await phone.write((transaction) =>
      removeMember(transaction, { teamId: team.id, memberId: guest.id }),
    );
  } else if (team.ownerId === phone.userId) {
    const invitation = {
      teamId: team.id,
      email: guestEmail,
      role: random.pickItem(['editor', 'editor', 'member']),
    };
    await phone.write((transaction, context) => inviteMember(transaction, invitation, context));
  }
};
