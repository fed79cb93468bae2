const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Expo watches the workspaces, but the app is the repository's root package.
const APP_DIRECTORIES = ['../src', '../assets'].map((directory) => path.join(__dirname, directory));

function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders.push(...APP_DIRECTORIES);
  return config;
}

module.exports = { createMetroConfig };
