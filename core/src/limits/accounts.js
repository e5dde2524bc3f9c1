export const NAME_LENGTH = { min: 1, max: 80 };
export const LOGIN_ID_LENGTH = { min: 2, max: 64 };
export const PASSWORD_LENGTH = { min: 8, max: 256 };
export const EMAIL_LENGTH = { min: 3, max: 254 };
export const GYM_CODE_LENGTH = { min: 2, max: 32 };
export const ID_LENGTH = { min: 1, max: 128 };

export const ACCOUNT_TOKEN_IDLE_MS = 30 * 86_400_000;
export const GUESSES_PER_LOGIN = { attempts: 10, windowMs: 300_000 };
export const GUESSES_PER_SOURCE = { attempts: 100, windowMs: 300_000 };
export const GUESSES_PER_LOGIN_AT_A_GYM = { attempts: 30 };
export const SIGN_UPS_PER_SOURCE = { attempts: 1_000, windowMs: 3_600_000 };

export const JOIN_CODE_LIFETIME_MS = 30 * 86_400_000;
export const RESET_CODE_LIFETIME_MS = 3_600_000;
export const ROSTER_ENTRIES_PER_CALL = { min: 0, max: 5_000 };
export const ROSTER_BODY_BYTES = 4 * 1_048_576;
