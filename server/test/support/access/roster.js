import { ACCOUNTS, GYM_KEYS, gymRoute, only, open } from '../accessRules.js';
import { rosterOf } from '../roster.js';
import { PASSWORD, uniqueName } from '../world.js';

const keepers = (request) => only(['admin', 'gymKey'], 403, [...ACCOUNTS, ...GYM_KEYS], request);
const WITH_NO_BEARER = ['nobody', 'tablet', 'neighbourTablet', 'otherTablet', 'revokedTablet'];

export default ({ api, gym }) => {
  const roster = rosterOf(api, gym);
  const inGym = (body) => () => ({ params: [gym.id], body });
  const onEntry = async () => ({ params: [gym.id, (await roster.newEntry()).externalId] });

  let forgetful;
  async function onForgetful() {
    forgetful ??= await gym.newMember();
    return { params: [gym.id, forgetful.id] };
  }

  return {
    'GET /gyms/:id/roster': keepers(inGym()),
    'POST /gyms/:id/roster': keepers(
      inGym({
        members: [
          { externalId: '007', name: 'Eva', role: 'student', active: true, endsOn: '2031-12-31' },
        ],
        dryRun: false,
      }),
    ),
    'POST /gyms/:id/roster/:externalId/code': gymRoute(['admin'], onEntry),
    'DELETE /gyms/:id/roster/:externalId': gymRoute(['admin'], onEntry),
    'POST /join': only([...ACCOUNTS, ...WITH_NO_BEARER], null, [], async () => ({
      body: {
        code: (await roster.newEntry()).joinCode,
        loginId: uniqueName('new'),
        password: PASSWORD,
      },
    })),

    'POST /gyms/:id/keys': gymRoute(['admin'], inGym({ name: 'Billing' })),
    'GET /gyms/:id/keys': gymRoute(['admin'], inGym()),
    'DELETE /gyms/:id/keys/:key': gymRoute(['admin'], async () => ({
      params: [gym.id, (await roster.newKey()).id],
    })),

    'POST /gyms/:id/members/:user/reset-code': gymRoute(['admin'], onForgetful),
    'POST /auth/reset': open(async () => {
      await onForgetful();
      const { code } = await gym.admin.post(`/gyms/${gym.id}/members/${forgetful.id}/reset-code`);
      return { body: { code, password: PASSWORD } };
    }),
  };
};
