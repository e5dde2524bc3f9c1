// Android and iOS block plain http in a release build, so it is refused while it can be retyped.
export const SERVER_RULES = { initialAddress: '', allowsPlainHttp: __DEV__ };
