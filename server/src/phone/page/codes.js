// The forms for the codes that a gym's desk gives out. Each has a page of its own, and also comes
// up on the way to a machine.
import { account, keepDeviceKey, postCode, signIn, signOut, takeAccount } from './api.js';
import { show } from './view.js';
import { t } from './words.js';

export const joinAsAccount = (code) => postCode('join', { code }, account.token);

/** `onJoined` gets `{ user, gym }`, with that user signed in. */
export function askToJoin(onJoined, links = []) {
  const again = () => askToJoin(onJoined, links);

  const ask = ({ label = t('phone.join.action'), join, otherWay, ...form }) =>
    show({
      title: t('phone.join.title'),
      action: { label, onPress: async (values) => onJoined(await join(values)) },
      links: [otherWay, ...links],
      ...form,
    });

  const asSignedIn = () =>
    ask({
      detail: t('phone.join.detail'),
      fields: ['joinCode'],
      label: t('phone.join.actionAs', { name: account.name }),
      join: ({ code }) => joinAsAccount(code).finally(() => account || withAccount()),
      otherWay: signOutLink(again),
    });

  const withAccount = () =>
    ask({
      detail: t('phone.join.detailWithAccount'),
      fields: ['joinCode', 'login', 'password', 'stay'],
      join: (values) => signIn(values).then(() => joinAsAccount(values.code)),
      otherWay: { label: t('phone.join.noAccount'), onPress: asNewcomer },
    });

  const asNewcomer = () =>
    ask({
      detail: t('phone.join.detail'),
      fields: ['joinCode', 'newLogin', 'newPassword', 'stay'],
      async join({ stay, ...newAccount }) {
        const answer = await postCode('join', newAccount);
        takeAccount(answer, { stay });
        return answer;
      },
      otherWay: { label: t('phone.join.hasAccount'), onPress: withAccount },
    });

  return account ? asSignedIn() : asNewcomer();
}

/** `onReset` gets the login ID and its new password. */
export function askToReset(onReset, links = []) {
  show({
    title: t('phone.reset.title'),
    detail: t('phone.reset.detail'),
    fields: ['resetCode', 'newPassword'],
    action: {
      label: t('phone.reset.action'),
      async onPress({ code, password }) {
        const { user, deviceKey } = await postCode('auth/reset', { code, password });
        keepDeviceKey(deviceKey);
        await onReset({ id: user.loginId, password });
      },
    },
    links,
  });
}

export const signOutLink = (onSignedOut) => ({
  label: t('phone.signOut'),
  onPress() {
    signOut();
    onSignedOut();
  },
});
