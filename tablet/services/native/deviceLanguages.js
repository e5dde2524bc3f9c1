import { getLocales } from 'expo-localization';

/** The codes of the device's languages, the preferred one first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
