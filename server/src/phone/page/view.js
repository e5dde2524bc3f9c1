import { createField } from './fields.js';
import { describeError } from './words.js';

const byId = (id) => document.getElementById(id);
const form = document.querySelector('form');
const problem = byId('problem');

export const fragment = new URLSearchParams(location.hash.slice(1));

const typed = () => Object.fromEntries(new FormData(form));

const linkFrom = ({ label, onPress }) =>
  Object.assign(document.createElement('button'), { textContent: label, onclick: () => onPress() });

function setBusy(isBusy) {
  for (const button of document.querySelectorAll('button')) button.disabled = isBusy;
}

/** Under the field that the error names, or else above the action. Null clears it. */
function showProblem(error) {
  const inputs = [...form.querySelectorAll('.field input')];
  const faulty = inputs.find(({ name }) => name === error?.field);
  for (const input of inputs) input.setAttribute('aria-invalid', input === faulty);
  (faulty?.closest('.field') ?? byId('fields')).after(problem);
  problem.textContent = error && describeError(error);
  if (error) problem.scrollIntoView({ block: 'nearest' });
}

/** What has been done for good. It stays in view, whatever becomes of the login that follows. */
export function showNews(text) {
  byId('news').textContent = text;
}

export function showGym(name) {
  byId('gym').textContent = name;
}

/**
 * Replaces what the page says. `fields` are kinds of field, and `action.onPress` gets their
 * values; if it rejects, the page says why and keeps the typing.
 */
export function show({ title, detail, isDone = false, fields = [], action, links = [] }) {
  const values = { code: fragment.get('code'), ...typed() };
  byId('title').textContent = title;
  byId('title').classList.toggle('done', isDone);
  byId('detail').textContent = detail;
  byId('fields').replaceChildren(...fields.map((kind) => createField(kind, values)));
  showProblem(null);
  byId('action').textContent = action?.label;
  byId('links').replaceChildren(...links.map(linkFrom));
  form.hidden = !action;

  form.onsubmit = async (event) => {
    event.preventDefault();
    setBusy(true);
    showProblem(null);
    try {
      await action.onPress(typed());
    } catch (error) {
      showProblem(error);
    }
    setBusy(false);
  };
}
