import { t } from './words.js';

const LOGIN = { autocomplete: 'username', autocapitalize: 'none' };
const PASSWORD = { name: 'password', type: 'password', autocapitalize: 'none' };
const CODE = { name: 'code', className: 'code', autocomplete: 'off', autocapitalize: 'characters' };

const INPUTS = {
  login: { ...LOGIN, name: 'id', inputMode: 'email' },
  newLogin: { ...LOGIN, name: 'loginId' },
  password: { ...PASSWORD, autocomplete: 'current-password' },
  newPassword: { ...PASSWORD, autocomplete: 'new-password' },
  joinCode: CODE,
  resetCode: CODE,
  stay: { name: 'stay' },
};

function addEye(eye, input) {
  function setShown(isShown) {
    input.type = isShown ? 'text' : 'password';
    eye.classList.toggle('shown', isShown);
    eye.setAttribute('aria-label', isShown ? t('common.hideTyped') : t('common.showTyped'));
  }
  setShown(false);
  eye.hidden = false;
  eye.onclick = () => setShown(input.type === 'password');
}

/** One of `INPUTS`, with its label. It keeps what `values` has for it, unless it is a password. */
export function createField(kind, values) {
  const template = document.getElementById(kind === 'stay' ? 'tick' : 'field');
  const field = template.content.cloneNode(true);
  const input = Object.assign(field.querySelector('input'), INPUTS[kind]);
  field.querySelector('span').textContent = t(`phone.field.${kind}`);

  if (input.type === 'text') input.value = values[input.name] ?? '';
  if (input.type === 'checkbox') input.checked = input.name in values;
  if (input.type === 'password') addEye(field.querySelector('.eye'), input);
  if (kind === 'newPassword') {
    const rule = { id: 'rule', textContent: t('phone.field.passwordRule') };
    Object.assign(field.querySelector('small'), rule);
    input.setAttribute('aria-describedby', rule.id);
  }
  return field;
}
