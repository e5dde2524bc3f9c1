const byId = (id) => document.getElementById(id);
const form = document.querySelector('form');
const button = form.querySelector('button');

const scanned = new URLSearchParams(location.hash.slice(1));
const challengePath = `challenges/${encodeURIComponent(scanned.get('challenge'))}`;
const nonce = scanned.get('nonce');

const DEAD_ENDS = {
  challenge_expired: ['This code has expired', 'Scan the code that the tablet shows now.'],
  not_registered: [
    'Not registered at this gym',
    'Ask at the desk to be added. Meanwhile, Anonymous on the tablet lets you train.',
  ],
};

// Kept so that others' wrong guesses on the gym's Wi-Fi cannot hold this phone up.
const DEVICE_KEY = 'gym-station.deviceKey';
// A browser that is set to refuse cookies throws at the mere mention of localStorage.
const storage = navigator.cookieEnabled ? localStorage : null;

async function post(path, body, token) {
  const headers = { 'content-type': 'application/json' };
  if (token) headers.authorization = `Bearer ${token}`;
  const response = await fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
  const answer = response.status === 204 ? null : await response.json();
  if (!response.ok) throw answer;
  return answer;
}

const messageOf = (failure) =>
  failure.error ? failure.message : 'The server cannot be reached. Check your connection.';

function show(title, detail, { withForm = false } = {}) {
  byId('title').textContent = title;
  byId('detail').textContent = detail;
  form.hidden = !withForm;
}

async function introduce() {
  if (!nonce) return show('Scan a machine’s code', 'Point your camera at the code on its tablet.');
  try {
    const { gymName, machineName } = await post(`${challengePath}/preview`, { nonce });
    byId('gym').textContent = gymName;
    show(machineName, 'Log in only if you are at this machine.', { withForm: true });
  } catch (failure) {
    show(...(DEAD_ENDS[failure.error] ?? ['The code was not checked', messageOf(failure)]));
  }
}

async function logInAndConfirm() {
  const { token, user, deviceKey } = await post('auth/login', {
    id: byId('login').value,
    password: byId('password').value,
    deviceKey: storage?.getItem(DEVICE_KEY),
  });
  storage?.setItem(DEVICE_KEY, deviceKey);
  try {
    const { machineName } = await post(`${challengePath}/confirm`, { nonce }, token);
    show(`You’re in, ${user.name}`, `Carry on at the tablet on ${machineName}.`);
    byId('title').classList.add('done');
  } finally {
    // The phone stays signed in to nothing. If this fails, the token is forgotten with the page.
    post('auth/logout', {}, token).catch(() => {});
  }
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  button.disabled = true;
  byId('problem').textContent = '';
  try {
    await logInAndConfirm();
  } catch (failure) {
    if (failure.error in DEAD_ENDS) show(...DEAD_ENDS[failure.error]);
    else byId('problem').textContent = messageOf(failure);
  }
  button.disabled = false;
});

// A second scan changes only the fragment, which by itself would not reload the page.
window.addEventListener('hashchange', () => location.reload());
introduce();
