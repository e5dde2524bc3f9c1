import { accounts, open } from '../accessRules.js';
import { PASSWORD, uniqueName } from '../world.js';

export default () => ({
  'POST /users': open(() => ({
    body: { loginId: uniqueName('new'), name: 'New', password: PASSWORD },
  })),
  'GET /me': accounts(),
  'GET /me/export': accounts(),
  'PATCH /me': accounts(() => ({ body: { name: 'Ana Souza', language: 'pt', weightUnit: 'lb' } })),
  'PUT /me/password': accounts(() => ({
    body: { currentPassword: PASSWORD, newPassword: PASSWORD },
  })),
  'POST /auth/logout': { ...accounts(), endsToken: true },
  'DELETE /me': { ...accounts(), endsToken: true },
});
