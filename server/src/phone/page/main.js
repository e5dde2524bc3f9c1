import { signOutUnlessKept } from './api.js';
import { askToJoin, askToReset } from './codes.js';
import { openScannedCode } from './confirm.js';
import { show, showGym } from './view.js';
import { language, t } from './words.js';

function welcome({ user, gym }) {
  showGym(gym.name);
  show({
    title: t('phone.join.done', user),
    detail: t('phone.join.doneDetail', user),
    isDone: true,
  });
  signOutUnlessKept();
}

const sayPasswordIsSet = ({ id: loginId }) =>
  show({
    title: t('phone.reset.done'),
    detail: t('phone.reset.doneDetail', { loginId }),
    isDone: true,
  });

const PAGES = {
  confirm: openScannedCode,
  join: () => askToJoin(welcome),
  reset: () => askToReset(sayPasswordIsSet),
};

document.documentElement.lang = language;
// A second scan changes only the fragment, which by itself would not reload the page.
window.addEventListener('hashchange', () => location.reload());
window.addEventListener('pagehide', signOutUnlessKept);
// Back may bring the page out of the browser's cache, showing a sign-in that has ended.
window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
PAGES[location.pathname.split('/').pop()]();
