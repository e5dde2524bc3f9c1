export const LOGIN_LOCKOUT = { failures: 5, lockMs: 60_000 };
export const UNTOUCHED_SCREEN_MS = 60_000;

// A code outlives its time on screen, so a scan in its last second still has time to confirm.
export const QR_CODE = { refreshMs: 60_000, lifetimeMs: 75_000, pollMs: 2_000 };
export const CONFIRMED_CHALLENGE_MS = 30_000;
export const WORKOUT_TOKEN_LIFETIME_MS = 365 * 86_400_000;

export const REQUEST_TIMEOUT_MS = 10_000;
export const UPLOAD_RETRY = { firstMs: 2_000, longestMs: 30_000 };
export const SYNCED_SESSIONS_KEPT = 500;
