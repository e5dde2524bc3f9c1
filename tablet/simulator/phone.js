import axios from 'axios';

/**
 * Does what a member's phone does with the code on screen. It goes round the tablet's `http`,
 * because a phone has a network of its own. Rejects with the server's own words.
 */
export async function scanCode(qrText, { loginId, password }) {
  const { origin, hash } = new URL(qrText);
  const code = new URLSearchParams(hash.slice(1));
  const post = (path, body, token) =>
    axios
      .post(path, body, { baseURL: origin, headers: { Authorization: token && `Bearer ${token}` } })
      .catch((error) => {
        throw new Error(error.response?.data?.message ?? 'The server cannot be reached.');
      });

  const { token } = (await post('/auth/login', { id: loginId, password })).data;
  try {
    await post(`/challenges/${code.get('challenge')}/confirm`, { nonce: code.get('nonce') }, token);
  } finally {
    await post('/auth/logout', {}, token);
  }
}
