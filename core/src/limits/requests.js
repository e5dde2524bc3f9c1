export const REQUEST_BODY_BYTES = 1_048_576;
export const SOCKET_MESSAGE_BYTES = 4_096;
export const PAGE_SIZE = { min: 1, max: 200, initial: 50 };

/** On every answer of our server, and so on none that a gateway or a captive portal made up. */
export const VERSION_HEADER = 'gym-station-version';
