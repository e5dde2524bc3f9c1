import { REQUEST_TIMEOUT_MS } from '@gym-station/core/limits';
import { create } from 'axios';
import { errorFor, strangerAnswered } from './ApiError.js';

export const http = create({ timeout: REQUEST_TIMEOUT_MS });

// Credentials travel with each call and never on the instance, so none can outlive its owner.
http.interceptors.request.use(({ connection, ...call }) => {
  const { serverUrl, tabletToken, token, queueLength } = connection;
  call.headers.set({
    Authorization: token ? `Bearer ${token}` : undefined,
    'X-Tablet-Token': tabletToken,
    'X-Queue-Length': queueLength,
  });
  return { ...call, baseURL: serverUrl };
});

http.interceptors.response.use(
  ({ status, data }) => {
    if (status !== 204 && typeof data !== 'object') throw strangerAnswered(status);
    return data;
  },
  (error) => Promise.reject(errorFor(error.response)),
);

/** Calls the API and resolves with the answer's body, or rejects with an ApiError. */
export const request = (connection, method, url, data) =>
  http.request({ connection, method, url, data });

/** A portal, or another service at a mistyped address, may answer in JSON, but not with our field. */
export async function having(field, call) {
  const answer = await call;
  if (!answer?.[field]) throw strangerAnswered();
  return answer;
}
