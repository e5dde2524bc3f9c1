import { REQUEST_TIMEOUT_MS } from '@gym-station/core/limits';
import { create } from 'axios';
import { errorFor, strangerAnswered } from './ApiError.js';

export const http = create({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Calls the API and resolves with the answer's body, or rejects with an ApiError.
 * Credentials travel with each call and never on the instance, so none can outlive its owner.
 */
export async function request({ serverUrl, tabletToken, token, queueLength }, method, url, data) {
  const headers = {
    Authorization: token ? `Bearer ${token}` : undefined,
    'X-Tablet-Token': tabletToken,
    'X-Queue-Length': queueLength,
  };
  const response = await http
    .request({ baseURL: serverUrl, method, url, data, headers })
    .catch((error) => Promise.reject(errorFor(error.response)));
  const isApiAnswer = response.status === 204 || typeof response.data === 'object';
  if (!isApiAnswer) throw strangerAnswered(response.status);
  return response.data;
}
