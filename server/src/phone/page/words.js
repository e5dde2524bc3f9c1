export const shared = JSON.parse(document.getElementById('shared').textContent);
const { translations, LOGIN_ID_LENGTH, PASSWORD_LENGTH } = shared;

const LIMITS = {
  shortestId: LOGIN_ID_LENGTH.min,
  longestId: LOGIN_ID_LENGTH.max,
  shortestPassword: PASSWORD_LENGTH.min,
  longestPassword: PASSWORD_LENGTH.max,
};

export const language =
  navigator.languages.map((tag) => tag.split('-')[0]).find((code) => code in translations) ?? 'en';

/** The words for a key, or undefined if there are none. */
export function t(key, values) {
  const words = key.split('.').reduce((group, name) => group?.[name], translations[language]);
  return words?.replace(/{{(\w+)}}/g, (_, name) => ({ ...LIMITS, ...values })[name]);
}

export const describeError = ({ code, field, retryAfterS }) =>
  (code === 'invalid_request' && t(`phone.invalid.${field}`)) ||
  t(`phone.errors.${code}`) ||
  t(`errors.${code}`, { seconds: retryAfterS }) ||
  t('errors.unknown');
