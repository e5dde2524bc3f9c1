import { ACCOUNTS, only, READERS } from '../accessRules.js';

export default ({ owner, tablet: { machine } }) => {
  const params = [owner.id, machine.id, machine.functions[0].id];
  const writing = (body) => only(['owner', 'coach'], 404, ACCOUNTS, () => ({ params, body }));
  const reading = only(READERS, 404, ACCOUNTS, () => ({ params: [owner.id] }));

  return {
    'DELETE /users/:user/plans/:machineId/:functionId': writing(),
    'PUT /users/:user/plans/:machineId/:functionId': writing({
      sets: [{ kind: 'work', reps: 8, loadKg: 40, restS: 90 }],
      tempo: { liftS: 1, holdS: 1, lowerS: 2 },
      stopAtSpeedLossPercent: 30,
      note: 'Feet flat',
    }),
    'GET /users/:user/plans': reading,
    'GET /users/:user/records': reading,
  };
};
