const { getDefaultConfig } = require('@react-native/metro-config');
const { require: requireTypeScript } = require('tsx/cjs/api');

// Every Android build passes through Metro, so the page scripts in it are never stale.
requireTypeScript('./scripts/bundlePageScripts.ts', __filename).bundlePageScripts();

module.exports = getDefaultConfig(__dirname);
