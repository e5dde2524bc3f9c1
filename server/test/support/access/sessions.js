import {
  ACCOUNTS,
  accounts,
  gymRoute,
  only,
  READERS,
  STAFF,
  TABLETS,
  TABLETS_HERE,
} from '../accessRules.js';
import { sessionOn } from '../sessions.js';

export default ({ gym, owner, tablet, session }) => ({
  'POST /sessions': only(TABLETS_HERE, 403, TABLETS, () => ({ body: sessionOn(tablet.machine) })),
  'GET /sessions': accounts(),
  'GET /sessions/changes': accounts(),
  'GET /sessions/:id': only(READERS, 404, ACCOUNTS, () => ({ params: [session.id] })),
  'DELETE /sessions/:id': only(['owner'], 404, ACCOUNTS, async () => ({
    params: [(await tablet.train(owner)).id],
  })),
  'GET /users/:user/progress': only(READERS, 404, ACCOUNTS, () => ({ params: [owner.id] })),
  'GET /gyms/:id/usage': gymRoute(STAFF, () => ({ params: [gym.id] })),
});
