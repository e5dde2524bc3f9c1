import { ACCOUNTS, ACTIVE_HERE, only, open, OWN_TABLET, TABLETS } from '../accessRules.js';
import { PASSWORD } from '../world.js';

export default ({ owner, tablet }) => {
  async function scannedCode() {
    const { id, nonce } = await tablet.showCode();
    return { params: [id], body: { nonce } };
  }

  return {
    'GET /confirm': open(),
    'GET /confirm.css': open(),
    'GET /confirm.js': open(),
    'POST /auth/login': open(() => ({ body: { id: owner.loginId, password: PASSWORD } })),
    'POST /challenges': only(OWN_TABLET, 403, TABLETS, () => ({ body: { tabletId: tablet.id } })),
    'GET /challenges/:id': only(OWN_TABLET, 404, TABLETS, async () => ({
      params: [(await tablet.showCode()).id],
    })),
    'POST /challenges/:id/preview': open(scannedCode),
    'POST /challenges/:id/confirm': only(ACTIVE_HERE, 403, ACCOUNTS, scannedCode),
  };
};
