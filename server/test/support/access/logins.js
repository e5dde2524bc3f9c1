import {
  accounts,
  ACCOUNTS,
  ACTIVE_HERE,
  only,
  open,
  OWN_TABLET,
  TABLETS,
} from '../accessRules.js';
import { PASSWORD, scan } from '../world.js';

export default ({ owner, tablet }) => {
  async function scannedCode() {
    const { id, nonce } = await tablet.showCode();
    return { params: [id], body: { nonce } };
  }

  const shownCode = async () => ({ params: [(await tablet.showCode()).id] });

  async function deliveredCode() {
    const code = await tablet.showCode();
    await scan(owner, code);
    await tablet.get(`/challenges/${code.id}`);
    return { params: [code.id] };
  }

  return {
    'GET /confirm': open(),
    'GET /join': open(),
    'GET /reset': open(),
    'GET /phone/:file': open(() => ({ params: ['style.css'] })),
    'POST /auth/login': open(() => ({ body: { id: owner.loginId, password: PASSWORD } })),
    'POST /challenges': only(OWN_TABLET, 403, TABLETS, () => ({ body: { tabletId: tablet.id } })),
    'GET /challenges/:id': only(OWN_TABLET, 404, TABLETS, shownCode),
    'DELETE /challenges/:id': only(OWN_TABLET, 404, TABLETS, shownCode),
    'PUT /challenges/:id/opened': only(OWN_TABLET, 404, TABLETS, deliveredCode),
    'POST /challenges/:id/outcome': accounts(scannedCode),
    'POST /challenges/:id/preview': open(scannedCode),
    'POST /challenges/:id/confirm': only(ACTIVE_HERE, 403, ACCOUNTS, scannedCode),
  };
};
