const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

const GENERATED_DIRECTORIES = ['build', '.dev-data', 'functions/lib'];

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    blockList: GENERATED_DIRECTORIES.map(
      directory =>
        new RegExp(
          `^${escapeRegExp(path.join(__dirname, directory, path.sep))}`,
        ),
    ),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
