import { z } from 'zod';

import { emailSchema } from './accountForms';
import { LIMITS } from '../constants/limits';

export const INVITATION_ROLES = ['editor', 'member'];

export const teamSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'teams.errors.nameRequired')
    .max(LIMITS.teamNameLength, 'teams.errors.nameTooLong'),
  colour: z.string(),
});

/** `members` are the team's active and invited people, whose addresses are refused. */
export const createInvitationSchema = (members) => {
  const isAbsentWithStatus = (status) => (email) =>
    !members.some(
      (member) => member.status === status && member.inviteEmail.toLowerCase() === email,
    );

  return z.object({
    email: emailSchema
      .refine(isAbsentWithStatus('active'), 'teams.errors.alreadyMember')
      .refine(isAbsentWithStatus('invited'), 'teams.errors.alreadyInvited'),
    role: z.enum(INVITATION_ROLES),
  });
};
