export const FREE_TEAM_LIMITS = { teamCount: 1, memberCount: 5 };
export const PREMIUM_TEAM_LIMITS = { teamCount: 10, memberCount: 50 };

export const getTeamLimits = (isPremium) => (isPremium ? PREMIUM_TEAM_LIMITS : FREE_TEAM_LIMITS);

/** Only owned teams count against the plan. `teams` is from the team directory. */
export const hasReachedTeamLimit = (teams, isPremium) =>
  teams.filter((team) => team.rights.isOwner).length >= getTeamLimits(isPremium).teamCount;

/** An invitation takes a seat. */
export const hasReachedMemberLimit = (team) => team.members.length >= team.memberLimit;
