export const REQUEST_BODY_BYTES = 1_048_576;
export const SOCKET_MESSAGE_BYTES = 4_096;
export const PAGE_SIZE = { min: 1, max: 200, initial: 50 };
