const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo watches only the workspaces, so without this an edit to the app would never reload. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  const sourceDirectories = ['src', 'dev', 'assets'].map((name) =>
    path.join(__dirname, '..', name),
  );
  return { ...config, watchFolders: [...config.watchFolders, ...sourceDirectories] };
};
