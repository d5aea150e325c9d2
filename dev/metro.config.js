const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const UNWATCHED_DIRECTORIES = /[\\/](\.venv|\.\w+_cache|\.hypothesis|test-results)([\\/]|$)/;

const config = getDefaultConfig(__dirname);

// src/, assets/ and node_modules/ are outside this Expo root.
config.watchFolders = [path.resolve(__dirname, "..")];
config.resolver.blockList = [config.resolver.blockList, UNWATCHED_DIRECTORIES].flat();

module.exports = config;
