import { getRandomBytes, randomUUID } from 'expo-crypto';

export const newId = () => randomUUID();

export const randomHex = (byteCount) =>
  Array.from(getRandomBytes(byteCount), (byte) => byte.toString(16).padStart(2, '0')).join('');
