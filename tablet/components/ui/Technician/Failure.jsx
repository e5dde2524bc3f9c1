import { Notice } from '../Notice.jsx';

function adviceFor({ isOffline, code }) {
  if (isOffline) return 'Check the tablet’s network and the server’s address, then try again.';
  if (code === 'tablet_revoked') return 'Enrol this tablet again from the Admin menu.';
  return null;
}

/** Why a technician's action failed, and what to do about it. */
export const Failure = ({ error }) => (
  <Notice tone="error" title={error.message} detail={adviceFor(error)} />
);
