import { connectFeedSocket } from './feedSocket';
import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ teamId: string }} TeamPath */
/** @typedef {TeamPath & { memberId: string }} MemberPath */
/** @typedef {{ actionId: string }} ActionPath */

/**
 * @template Request, Response
 * @typedef {(request: Request) => Promise<Response>} Call
 */

const createAuthApi = ({ sendRequest, sendPublicRequest }) => {
  const postPublic = (url, data) => sendPublicRequest({ method: 'POST', url, data });

  return {
    /** @type {Call<Schemas['SignUpRequest'], Schemas['AuthResponse']>} */
    signUp: (body) => postPublic('/auth/signup', body),
    /** @type {Call<Schemas['SignInRequest'], Schemas['AuthResponse']>} */
    signIn: (body) => postPublic('/auth/signin', body),
    /** @type {Call<Schemas['AppleSignInRequest'], Schemas['AuthResponse']>} */
    signInWithApple: (body) => postPublic('/auth/apple', body),
    /** @type {Call<Schemas['ForgotPasswordRequest'], void>} */
    requestPasswordReset: (body) => postPublic('/auth/forgot', body),
    /** @type {Call<Schemas['ResetPasswordRequest'], Schemas['AuthResponse']>} */
    resetPassword: (body) => postPublic('/auth/reset', body),
    /** @type {Call<Schemas['RefreshTokenRequest'], void>} */
    signOut: (body) => postPublic('/auth/signout', body),
    /** @type {Call<Schemas['ConfirmEmailRequest'], Schemas['UserRecord']>} */
    confirmEmail: (data) => sendRequest({ method: 'POST', url: '/auth/confirm-email', data }),
    /** @type {Call<void, void>} */
    resendConfirmation: () => sendRequest({ method: 'POST', url: '/auth/resend-confirmation' }),
  };
};

const createAccountApi = ({ sendRequest }) => ({
  /** @type {Call<FormData, Schemas['UserRecord']>} The image is the part `file`. */
  uploadAvatar: (formData) =>
    sendRequest({
      method: 'PUT',
      url: '/account/avatar',
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data' },
    }),
  /** @type {Call<void, Schemas['UserRecord']>} */
  deleteAvatar: () => sendRequest({ method: 'DELETE', url: '/account/avatar' }),
  /** @type {Call<void, string>} Resolves to the JSON of an `ExportDocument`, unparsed. */
  exportData: () => sendRequest({ url: '/export', responseType: 'text', timeout: 0 }),
  /** @type {Call<void, void>} */
  deleteAccount: () => sendRequest({ method: 'DELETE', url: '/account' }),
});

const createSyncApi = ({ sendRequest }) => ({
  /** @type {Call<Schemas['Change'][], Schemas['PushResponse']>} */
  pushChanges: (changes) => sendRequest({ method: 'POST', url: '/sync', data: { changes } }),
  /** @type {Call<number, Schemas['PullResponse']>} */
  pullRecords: (since) => sendRequest({ url: '/sync', params: { since } }),
});

const createTeamsApi = ({ sendRequest }) => ({
  /** @type {Call<Schemas['TeamCreateRequest'], Schemas['TeamRecord']>} */
  createTeam: (data) => sendRequest({ method: 'POST', url: '/teams', data }),
  /** @type {Call<TeamPath & Schemas['TeamUpdateRequest'], Schemas['TeamRecord']>} */
  updateTeam: ({ teamId, ...data }) =>
    sendRequest({ method: 'PATCH', url: `/teams/${teamId}`, data }),
  /** @type {Call<TeamPath, void>} */
  deleteTeam: ({ teamId }) => sendRequest({ method: 'DELETE', url: `/teams/${teamId}` }),
  /** @type {Call<TeamPath & Schemas['InvitationRequest'], Schemas['TeamMemberRecord']>} */
  inviteMember: ({ teamId, ...data }) =>
    sendRequest({ method: 'POST', url: `/teams/${teamId}/members`, data }),
  /** @type {Call<MemberPath & Schemas['RoleChangeRequest'], Schemas['TeamMemberRecord']>} */
  updateMember: ({ teamId, memberId, ...data }) =>
    sendRequest({ method: 'PATCH', url: `/teams/${teamId}/members/${memberId}`, data }),
  /** @type {Call<MemberPath, void>} */
  removeMember: ({ teamId, memberId }) =>
    sendRequest({ method: 'DELETE', url: `/teams/${teamId}/members/${memberId}` }),
});

/** Longer than the server's wait for an operator's language model. */
const ASSISTANT_TIMEOUT_MS = 90_000;

const createAssistantApi = ({ sendRequest }) => ({
  /** @type {Call<Schemas['MessageRequest'], Schemas['MessageResponse']>} */
  sendMessage: (data) =>
    sendRequest({ method: 'POST', url: '/ai/messages', data, timeout: ASSISTANT_TIMEOUT_MS }),
  /** @type {Call<ActionPath, Schemas['ChatMessageRecord']>} */
  confirmAction: ({ actionId }) =>
    sendRequest({ method: 'POST', url: `/ai/actions/${actionId}/confirm` }),
  /** @type {Call<ActionPath, Schemas['ChatMessageRecord']>} */
  discardAction: ({ actionId }) =>
    sendRequest({ method: 'POST', url: `/ai/actions/${actionId}/discard` }),
  /** @type {Call<void, Schemas['UsageResponse']>} */
  getUsage: () => sendRequest({ url: '/ai/usage' }),
  /** @type {Call<{ uses24HourClock: boolean }, Schemas['InsightResponse']>} */
  getInsight: (params) => sendRequest({ url: '/ai/insights', params }),
});

const createBillingApi = ({ sendRequest }) => ({
  /** @type {Call<void, Schemas['PlanOffer'][]>} */
  getPlans: () => sendRequest({ url: '/billing/plans' }),
  /** @type {Call<void, Schemas['SubscriptionState']>} */
  getSubscription: () => sendRequest({ url: '/billing/subscription' }),
});

/**
 * Builds the `api` service. `adapter` optionally replaces axios's transport.
 * The outbox stores the names of `teams` and `assistant` calls: renaming one needs a migration.
 */
export const createApi = ({ baseUrl, tokenStorage, adapter }) => {
  const client = createHttpClient({ baseUrl, tokenStorage, adapter });
  const { refreshTokens, sendRequest, subscribeToSessionExpiry } = client;

  return {
    baseUrl,
    sendRequest,
    subscribeToSessionExpiry,
    connectFeed: (handlers) =>
      connectFeedSocket({ baseUrl, tokenStorage, refreshTokens }, handlers),
    auth: createAuthApi(client),
    account: createAccountApi(client),
    sync: createSyncApi(client),
    teams: createTeamsApi(client),
    assistant: createAssistantApi(client),
    billing: createBillingApi(client),
  };
};
