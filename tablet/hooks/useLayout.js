import { useContext } from 'react';
import { LayoutContext } from '../context/LayoutContext.jsx';

/** `{ width, isPortrait, isCompact }` of the app's own area. */
export const useLayout = () => useContext(LayoutContext);
