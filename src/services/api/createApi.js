import { connectFeedSocket } from './feedSocket';
import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {{ teamId: string }} TeamPath */
/** @typedef {TeamPath & { memberId: string }} MemberPath */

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
    resendConfirmation: () => sendRequest({ method: 'POST', url: '/auth/resend-confirmation' }),
  };
};

const createAccountApi = ({ sendRequest }) => ({
  /** @param {FormData} formData holds the image as the part `file`. */
  uploadAvatar: (formData) =>
    sendRequest({
      method: 'PUT',
      url: '/account/avatar',
      data: formData,
      headers: { 'Content-Type': 'multipart/form-data' },
    }),
  deleteAvatar: () => sendRequest({ method: 'DELETE', url: '/account/avatar' }),
  /** @returns {Promise<string>} the JSON document, unparsed. */
  exportData: () => sendRequest({ url: '/export', responseType: 'text', timeout: 0 }),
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
  sendMessage: (data) =>
    sendRequest({ method: 'POST', url: '/ai/messages', data, timeout: ASSISTANT_TIMEOUT_MS }),
  confirmAction: ({ actionId }) =>
    sendRequest({ method: 'POST', url: `/ai/actions/${actionId}/confirm` }),
  discardAction: ({ actionId }) =>
    sendRequest({ method: 'POST', url: `/ai/actions/${actionId}/discard` }),
  getUsage: () => sendRequest({ url: '/ai/usage' }),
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
