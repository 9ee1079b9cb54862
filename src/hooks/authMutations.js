import { useMutation } from '@tanstack/react-query';

import { translateErrorCode } from '../locales';
import { useServices } from './useServices';
import { NETWORK_ERROR_CODE, UNEXPECTED_RESPONSE_CODE } from '../services/api/ApiError';
import { getDeviceTimezone } from '../services/deviceLocale';

const addTimezone = (body) => ({ ...body, timezone: getDeviceTimezone() ?? 'UTC' });

/** The `message` of an /auth error from the server is written for the user; no other is. */
export const getAuthErrorMessage = ({ status, code, message }) => {
  const isFromServer = status && ![NETWORK_ERROR_CODE, UNEXPECTED_RESPONSE_CODE].includes(code);
  return isFromServer && status < 500 ? message : translateErrorCode(code);
};

/** `requestTokens(authApi, variables)` calls a route that signs the user in. */
const useSessionStartMutation = (requestTokens) => {
  const { api, sessionManager } = useServices();

  return useMutation({
    mutationFn: async (variables) =>
      sessionManager.startSession(await requestTokens(api.auth, variables)),
  });
};

/** Variables: `{ email, password }`. */
export const useSignInMutation = () => useSessionStartMutation((auth, body) => auth.signIn(body));

/** Variables: `{ email, password }`. */
export const useSignUpMutation = () =>
  useSessionStartMutation((auth, body) => auth.signUp(addTimezone(body)));

/** Variables: `{ identityToken, nonce, displayName }`. */
export const useAppleSignInMutation = () =>
  useSessionStartMutation((auth, body) => auth.signInWithApple(addTimezone(body)));

/** Variables: `{ email, resetCode, password }`. */
export const useResetPasswordMutation = () =>
  useSessionStartMutation((auth, body) => auth.resetPassword(body));

/** Variables: `{ email }`. */
export const useForgotPasswordMutation = () => {
  const { api } = useServices();
  return useMutation({ mutationFn: (body) => api.auth.requestPasswordReset(body) });
};

export const useSignOutMutation = () =>
  useMutation({ mutationFn: useServices().sessionManager.signOut });

export const useDeleteAccountMutation = () =>
  useMutation({ mutationFn: useServices().sessionManager.deleteAccount });
