import { FIREBASE_PACKAGES, usesFirebase } from './plugins/firebaseFiles.js';

// Firebase would be linked just for being installed, and then fail at launch without its files.
const unlinked = (name) => [name, { platforms: { android: null, ios: null } }];

export default {
  dependencies: usesFirebase ? {} : Object.fromEntries(FIREBASE_PACKAGES.map(unlinked)),
};
