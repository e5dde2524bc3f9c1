export const LOGIN_LOCKOUT = { failures: 5, lockMs: 60_000 };
export const UNTOUCHED_SCREEN_MS = 60_000;

// A code outlives its time on screen, so that a scan in its last second reaches the server. That
// scan adds the time to type a password or a join code.
export const QR_CODE = { refreshMs: 60_000, lifetimeMs: 75_000, typingMs: 120_000, pollMs: 2_000 };
// Long enough for a tablet to notice a dead socket and poll, and short enough to stand and wait.
export const CONFIRMED_CHALLENGE_MS = 12_000;
export const WORKOUT_TOKEN_LIFETIME_MS = 365 * 86_400_000;

export const REQUEST_TIMEOUT_MS = 10_000;
export const UPLOAD_RETRY = { firstMs: 2_000, longestMs: 30_000 };
export const SYNCED_SESSIONS_KEPT = 500;
