import { connectFeedSocket } from './feedSocket';
import { createHttpClient } from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

const createAuthApi = ({ sendRequest, sendPublicRequest }) => {
  const postPublic = (url, data) => sendPublicRequest({ method: 'POST', url, data });

  return {
    signUp: (body) => postPublic('/auth/signup', body),
    signIn: (body) => postPublic('/auth/signin', body),
    signInWithApple: (body) => postPublic('/auth/apple', body),
    requestPasswordReset: (body) => postPublic('/auth/forgot', body),
    resetPassword: (body) => postPublic('/auth/reset', body),
    signOut: (body) => postPublic('/auth/signout', body),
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
  pushChanges: (changes) => sendRequest({ method: 'POST', url: '/sync', data: { changes } }),
  pullRecords: (since) => sendRequest({ url: '/sync', params: { since } }),
});

const createTeamsApi = ({ sendRequest }) => ({
  createTeam: (data) => sendRequest({ method: 'POST', url: '/teams', data }),
  updateTeam: ({ teamId, ...data }) =>
    sendRequest({ method: 'PATCH', url: `/teams/${teamId}`, data }),
  deleteTeam: ({ teamId }) => sendRequest({ method: 'DELETE', url: `/teams/${teamId}` }),
  inviteMember: ({ teamId, ...data }) =>
    sendRequest({ method: 'POST', url: `/teams/${teamId}/members`, data }),
  updateMember: ({ teamId, memberId, ...data }) =>
    sendRequest({ method: 'PATCH', url: `/teams/${teamId}/members/${memberId}`, data }),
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
  getPlans: () => sendRequest({ url: '/billing/plans' }),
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
