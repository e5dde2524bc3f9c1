import { describeError, t } from './words.js';

const byId = (id) => document.getElementById(id);
const form = document.querySelector('form');

export const fragment = new URLSearchParams(location.hash.slice(1));

const typed = () => Object.fromEntries(new FormData(form));

function fieldFrom(templateId, values) {
  const field = byId(templateId).content.cloneNode(true);
  for (const text of field.querySelectorAll('[data-text]')) text.textContent = t(text.dataset.text);
  const input = field.querySelector('input');
  if (input.type === 'text') input.value = values[input.name] ?? '';
  return field;
}

const linkFrom = ({ label, onPress }) =>
  Object.assign(document.createElement('button'), { textContent: label, onclick: () => onPress() });

function setBusy(isBusy) {
  for (const button of document.querySelectorAll('button')) button.disabled = isBusy;
}

export function showGym(name) {
  byId('gym').textContent = name;
}

/**
 * Replaces what the page says. `fields` are the ids of templates, and `action.onPress` gets their
 * values; if it rejects, the page says why and keeps the typing.
 */
export function show({ title, detail, isDone = false, fields = [], action, links = [] }) {
  const values = { code: fragment.get('code'), ...typed() };
  byId('title').textContent = title;
  byId('title').classList.toggle('done', isDone);
  byId('detail').textContent = detail;
  byId('fields').replaceChildren(...fields.map((id) => fieldFrom(id, values)));
  byId('problem').textContent = '';
  byId('action').textContent = action?.label;
  byId('links').replaceChildren(...links.map(linkFrom));
  form.hidden = !action;

  form.onsubmit = async (event) => {
    event.preventDefault();
    setBusy(true);
    byId('problem').textContent = '';
    try {
      await action.onPress(typed());
    } catch (error) {
      byId('problem').textContent = describeError(error);
    }
    setBusy(false);
  };
}
