const OUTAGES = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'No connection',
    detail: 'The code comes back by itself as soon as the server answers.',
    notice: {
      tone: 'warning',
      title: 'Offline – anonymous only',
      detail: 'You can still train. The workout uploads later.',
    },
  },
  tablet_revoked: {
    icon: 'unlink-outline',
    title: 'Logins are off',
    detail: 'An admin can enrol this tablet again: hold the logo and enter the PIN.',
    notice: {
      tone: 'error',
      title: 'This tablet’s access was revoked',
      detail: 'Please tell the staff. You can still train anonymously, and no workout is lost.',
    },
  },
};

/** What stands in the QR code's place. One with a `notice` closes the password form too. */
export const describeOutage = ({ code, message }) =>
  OUTAGES[code] ?? { icon: 'hourglass-outline', title: 'No code just now', detail: message };

const tries = (count) => (count === 1 ? '1 try' : `${count} tries`);

export function describeRefusal({ code, message, retryAfterS }, triesLeft) {
  switch (code) {
    case 'not_registered':
      return {
        title: 'Not registered at this gym',
        detail: 'Ask at the desk, or train anonymously.',
      };
    case 'invalid_credentials':
      return { title: 'Wrong ID or password', detail: `${tries(triesLeft)} left.` };
    case 'rate_limited':
      return { title: 'Too many logins just now', detail: `Wait ${retryAfterS} s and try again.` };
    default:
      return { title: 'Could not log you in', detail: message };
  }
}

export const describeLock = (remainingMs) => ({
  icon: 'lock-closed',
  title: `Form locked for ${Math.ceil(remainingMs / 1000)} s`,
  detail: 'Too many wrong tries. You can still scan.',
});
