const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
