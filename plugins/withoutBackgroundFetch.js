const { withInfoPlist } = require('expo/config-plugins');

/** Removes the `fetch` background mode, which expo-task-manager adds and location does not need. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const { modResults } = plistConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
