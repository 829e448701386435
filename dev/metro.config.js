const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// src/, assets/ and node_modules/ are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
