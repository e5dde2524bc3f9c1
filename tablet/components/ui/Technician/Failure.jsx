import { CalibrationError } from '@gym-station/core/calibration';
import { CM_PER_COUNT } from '@gym-station/core/limits';
import { useLocale } from '../../../hooks/useLocale.js';
import { Notice } from '../Notice.jsx';

function causeOf(error, { t, describeError }) {
  const { code, details } = error;
  if (error instanceof CalibrationError) return t(`calibration.problem.${code}`, CM_PER_COUNT);
  return t(`technician.problem.${code}`, { ...details, defaultValue: describeError(error) });
}

function adviceFor({ isOffline, code, message }, { t }) {
  if (isOffline && code !== 'untrusted_certificate') return t('technician.checkNetwork');
  if (code === 'tablet_revoked') return t('technician.enrolAgain');
  // The system's own words, as for a full disk, are all that is known of such a failure.
  return code ? null : message;
}

/** Why a technician's action failed, and what to do about it. */
export function Failure({ error }) {
  const locale = useLocale();
  return <Notice tone="error" title={causeOf(error, locale)} detail={adviceFor(error, locale)} />;
}
