const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {assertReleaseApiUrl} = require('./scripts/assertReleaseApiUrl');

const EXCLUDED_DIRECTORIES = ['server', 'benchmarks', 'e2e', '.data'];

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.FAIRJOT_API_URL;

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines the address, so transforms cached for another address are invalid.
  cacheVersion: `api-url:${apiUrl ?? ''}`,
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...EXCLUDED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
  transformer: {
    // Gradle, Xcode and `react-native bundle` all pass through here before building a bundle.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl(apiUrl);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
