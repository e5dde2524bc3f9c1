const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server's phone pages read the same words, so they lie outside the app.
config.watchFolders.push(path.join(__dirname, '../locales'));

module.exports = config;
