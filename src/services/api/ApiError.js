/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
  }
}

export const NETWORK_ERROR_CODE = 'network_unavailable';

/** The code of a response without the server's error body, such as a proxy's error page. */
export const UNEXPECTED_RESPONSE_CODE = 'unexpected_response';

/** @param {import('axios').AxiosError<import('./schema').components['schemas']['ErrorResponse']>} error */
export const toApiError = ({ response, message }) => {
  if (!response) return new ApiError({ status: null, code: NETWORK_ERROR_CODE, message });

  return new ApiError({
    status: response.status,
    code: response.data?.code ?? UNEXPECTED_RESPONSE_CODE,
    message: response.data?.message ?? message,
  });
};
