const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The collector URL is inlined at transform time, so a cached transform is valid for one URL only.
config.cacheVersion = `collector:${process.env.EXPO_PUBLIC_COLLECTOR_URL ?? ''}`;

module.exports = config;
