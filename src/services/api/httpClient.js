import axios from 'axios';

import { ApiError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 30_000;

const createSessionEndedError = () =>
  new ApiError({ status: 401, code: 'session_expired', message: 'No session is signed in' });

/**
 * Returns the functions that send requests. Each resolves to the response body or rejects with
 * an `ApiError`. `tokenStorage` holds `{ userId, accessToken, refreshToken }`.
 */
export const createHttpClient = ({ baseUrl, tokenStorage, adapter }) => {
  const instance = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  const expiryListeners = new Set();
  let pendingRefresh = null;

  const sendPublicRequest = async (config) => {
    try {
      return (await instance.request(config)).data;
    } catch (error) {
      throw toApiError(error);
    }
  };

  const sendWithTokens = (config, { accessToken }) =>
    sendPublicRequest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });

  /** Rejects if `userId` has signed out, so that no request continues with another's tokens. */
  const loadTokensOfUser = async (userId) => {
    const tokens = await tokenStorage.load();
    if (tokens?.userId !== userId) throw createSessionEndedError();
    return tokens;
  };

  const exchangeRefreshToken = async ({ userId, refreshToken }) => {
    try {
      const body = await sendPublicRequest({
        method: 'POST',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      await loadTokensOfUser(userId);

      const tokens = { userId, accessToken: body.accessToken, refreshToken: body.refreshToken };
      await tokenStorage.save(tokens);
      return tokens;
    } catch (error) {
      const isCurrentSession = (await tokenStorage.load())?.refreshToken === refreshToken;
      if (error.status === 401 && isCurrentSession) {
        expiryListeners.forEach((listener) => listener());
      }
      throw error;
    }
  };

  /** Concurrent callers share one refresh. */
  const refreshTokens = async (refusedTokens) => {
    const tokens = await loadTokensOfUser(refusedTokens.userId);
    if (tokens.accessToken !== refusedTokens.accessToken) return tokens;

    pendingRefresh ??= exchangeRefreshToken(tokens).finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  };

  const sendRequest = async (config) => {
    const tokens = await tokenStorage.load();
    if (tokens === null) throw createSessionEndedError();

    try {
      return await sendWithTokens(config, tokens);
    } catch (error) {
      if (error.status !== 401) throw error;
      return sendWithTokens(config, await refreshTokens(tokens));
    }
  };

  /** `listener` runs when the server refuses the refresh token. */
  const subscribeToSessionExpiry = (listener) => {
    expiryListeners.add(listener);
    return () => expiryListeners.delete(listener);
  };

  return { sendRequest, sendPublicRequest, refreshTokens, subscribeToSessionExpiry };
};
