import { useServices } from '../context/ServicesContext.jsx';
import { useStore } from './useStore.js';

/** `{ t, format, language }`: words and numbers for whoever is at the machine. */
export const useLocale = () => useStore(useServices().locale);
