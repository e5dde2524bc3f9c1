import { ACCOUNTS, ACTIVE_HERE, gymRoute, MEMBERS_HERE, only, open } from '../accessRules.js';

export default ({ api, gym, student }) => {
  const inGym = () => ({ params: [gym.id] });
  let guest;
  async function addedGuest() {
    guest ??= await api.newPerson();
    return { params: [gym.id, (await gym.invite(guest)).id] };
  }

  // Leaving the table's own gym would change what the later routes answer.
  let sideGym;
  async function gymToLeave(caller) {
    sideGym ??= await api.newGym();
    if (caller?.id === student.id) await sideGym.invite(student);
    return { params: [sideGym.id] };
  }

  return {
    'POST /gyms/lookup': open(() => ({ body: { code: gym.code } })),
    'PATCH /gyms/:id': gymRoute(['admin'], () => ({
      params: [gym.id],
      body: { name: gym.name, timeZone: gym.timeZone, language: 'en', weightUnit: 'kg' },
    })),
    'GET /gyms/:id/trainers': gymRoute(ACTIVE_HERE, inGym),
    'GET /gyms/:id/members': gymRoute(['admin'], inGym),
    'PUT /gyms/:id/members/:user': gymRoute(['admin'], () => ({
      params: [gym.id, student.id],
      body: { role: 'student', active: true, endsOn: '2999-12-31' },
    })),
    'DELETE /gyms/:id/members/:user': gymRoute(['admin'], addedGuest),
    'PUT /me/gyms/:id': only(MEMBERS_HERE, 404, ACCOUNTS, inGym),
    'DELETE /me/gyms/:id': { ...only([], 404, ACCOUNTS, gymToLeave), allowed: ['student'] },
  };
};
