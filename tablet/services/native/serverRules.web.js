// The web build is served by the server that it talks to.
export const SERVER_RULES = { initialAddress: window.location.origin, allowsPlainHttp: true };
