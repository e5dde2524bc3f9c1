/** The demo is one tab among others: it may sleep, and Back is the browser's. */
export function useKiosk() {}
