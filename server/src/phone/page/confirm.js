import { account, post, signIn, signOutUnlessKept } from './api.js';
import { askToJoin, askToReset, joinAsAccount, signOutLink } from './codes.js';
import { fragment, show, showGym, showNews } from './view.js';
import { describeError, t } from './words.js';

const ASK_EVERY_MS = 250;

const nonce = fragment.get('nonce');
const call = (step, token) =>
  post(`challenges/${encodeURIComponent(fragment.get('challenge'))}/${step}`, { nonce }, token);

let machineName;

function end(outcome) {
  const names = { name: account?.name, machineName };
  show({
    title: t(`phone.outcome.title.${outcome}`, names),
    detail: t(`phone.outcome.detail.${outcome}`, names),
    isDone: outcome === 'opened',
  });
  signOutUnlessKept();
}

async function confirmAndAskOutcome() {
  // After a lost answer, now or on an earlier try, the code may have been used by this very phone.
  await call('confirm', account.token).catch((error) => {
    if (!error.isUnanswered && error.code !== 'challenge_expired') throw error;
  });
  for (;;) {
    const { outcome } = await call('outcome', account.token);
    if (outcome !== 'waiting') return outcome;
    await new Promise((resolve) => setTimeout(resolve, ASK_EVERY_MS));
  }
}

const offerAnotherTry = () =>
  show({
    title: t('phone.confirm.noAnswer'),
    detail: t('phone.confirm.noAnswerDetail'),
    action: { label: t('common.tryAgain'), onPress: confirm },
  });

const askForJoinCode = () =>
  show({
    title: t('errors.not_registered'),
    detail: t('phone.confirm.notRegisteredDetail'),
    fields: ['joinCode'],
    action: {
      label: t('phone.confirm.joinAndLogIn'),
      onPress: ({ code }) =>
        joinAsAccount(code)
          .finally(() => account || askToLogIn())
          .then(confirmAsJoined),
    },
  });

async function confirm() {
  show({ title: machineName, detail: t('phone.confirm.waiting') });
  try {
    const outcome = await confirmAndAskOutcome();
    return outcome === 'unconfirmed' ? offerAnotherTry() : end(outcome);
  } catch (error) {
    if (error.isUnanswered) return offerAnotherTry();
    if (error.code === 'not_registered') return askForJoinCode();
    if (error.code === 'challenge_expired') return end('expired');
    askToLogIn();
    throw error;
  }
}

function confirmAsJoined({ user, gym }) {
  showNews(t('phone.confirm.joined', { gymName: gym.name, loginId: user.loginId }));
  return confirm();
}

const signInAndConfirm = (credentials) => signIn(credentials).then(confirm);

function askToLogIn() {
  const heading = { title: machineName, detail: t('phone.confirm.onlyHere') };
  if (account) {
    const label = t('phone.confirm.actionAs', { name: account.name });
    show({ ...heading, action: { label, onPress: confirm }, links: [signOutLink(askToLogIn)] });
    return;
  }
  const back = [{ label: t('common.back'), onPress: askToLogIn }];
  // The reset code is spent by now, so a failure from here on belongs on the login form.
  function logInAfterReset(credentials) {
    showNews(t('phone.confirm.passwordSet', { loginId: credentials.id }));
    askToLogIn();
    return signInAndConfirm(credentials);
  }
  show({
    ...heading,
    fields: ['login', 'password', 'stay'],
    action: { label: t('phone.confirm.action'), onPress: signInAndConfirm },
    links: [
      { label: t('phone.confirm.hasJoinCode'), onPress: () => askToJoin(confirmAsJoined, back) },
      { label: t('phone.confirm.forgot'), onPress: () => askToReset(logInAfterReset, back) },
    ],
  });
}

export async function openScannedCode() {
  if (!nonce)
    return show({ title: t('phone.confirm.scan'), detail: t('phone.confirm.scanDetail') });
  show({ title: t('phone.confirm.checking') });
  try {
    const place = await call('preview');
    machineName = place.machineName;
    showGym(place.gymName);
    askToLogIn();
  } catch (error) {
    if (['challenge_expired', 'invalid_request'].includes(error.code)) return end('expired');
    show({
      title: t('phone.confirm.notChecked'),
      detail: describeError(error),
      action: { label: t('common.tryAgain'), onPress: openScannedCode },
    });
  }
}
