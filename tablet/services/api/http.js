import { REQUEST_TIMEOUT_MS, VERSION_HEADER } from '@gym-station/core/limits';
import { create } from 'axios';
import { createStore } from '../store.js';
import { errorFor, notTheApi } from './ApiError.js';

export const http = create();

/** The version that each server, by its address, last gave. Null for one that gives none. */
export const serverVersions = createStore({});

export const versionOf = (serverUrl) => serverVersions.getState()[serverUrl] ?? null;

function noteVersion(serverUrl, version = null) {
  if (version !== versionOf(serverUrl)) serverVersions.setState({ [serverUrl]: version });
}

// Credentials travel with each call and never on the instance, so none can outlive its owner.
http.interceptors.request.use(({ connection, ...call }) => {
  const { serverUrl, tabletToken, token, queueLength, headers } = connection;
  call.headers.set({
    Authorization: token ? `Bearer ${token}` : undefined,
    'X-Tablet-Token': tabletToken,
    'X-Queue-Length': queueLength,
    ...headers,
  });
  return { ...call, baseURL: serverUrl };
});

/** Calls the API and resolves with the answer's body, or rejects with an ApiError. */
export async function request(connection, method, url, body) {
  const { serverUrl } = connection;
  // Android's own timeout may not cover connecting to a dead address.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
  const { status, data, headers } = await http
    .request({ connection, method, url, data: body, signal: deadline.signal })
    .catch((failure) => {
      const error = errorFor(failure, versionOf(serverUrl));
      if (error.serverVersion) noteVersion(serverUrl, error.serverVersion);
      throw error;
    })
    .finally(() => clearTimeout(timer));

  if (status === 204) return null;
  if (typeof data !== 'object') throw notTheApi(status);
  noteVersion(serverUrl, headers[VERSION_HEADER]);
  return data;
}

/** A portal, or another service at a mistyped address, may answer in JSON, but not with our field. */
export async function having(field, call) {
  const answer = await call;
  if (!answer?.[field]) throw notTheApi();
  return answer;
}
