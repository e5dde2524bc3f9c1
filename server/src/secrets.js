import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** What the database holds in a secret's place. Random secrets need no salt or slow hash. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
