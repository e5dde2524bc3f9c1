import { ACCOUNTS, accounts, ACTIVE_HERE, only } from '../accessRules.js';

export default ({ coach, student }) => {
  const students = ACTIVE_HERE.filter((name) => name !== 'coach');
  const grantRoute = only(students, 404, ACCOUNTS, () => ({ params: [coach.id] }));

  return {
    'GET /me/trainers': accounts(),
    'GET /me/students': only(['coach', 'trainer', 'lapsedCoach', 'otherTrainer'], 403, ACCOUNTS),
    'DELETE /me/students/:user': only(['coach'], 404, ACCOUNTS, async () => {
      await student.put(`/me/trainers/${coach.id}`);
      return { params: [student.id] };
    }),
    // In this order, so that the owner's grant is back for the routes that follow.
    'DELETE /me/trainers/:user': grantRoute,
    'PUT /me/trainers/:user': grantRoute,
  };
};
