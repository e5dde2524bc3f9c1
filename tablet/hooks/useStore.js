import { useSyncExternalStore } from 'react';

/** Follows a service's state. A selector must return a part of it or a plain value. */
export const useStore = (service, select = (state) => state) =>
  useSyncExternalStore(service.subscribe, () => select(service.getState()));
