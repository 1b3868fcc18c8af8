const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Xcode and Android Studio do not inherit the shell's environment.
const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

/** babel.config.js compiles it into index.ts. */
const serverUrl = process.env.MORROW_SERVER_URL ?? '';

function validateServerUrl(isDebugBuild) {
  const protocols = isDebugBuild ? ['http:', 'https:'] : ['https:'];
  if (URL.canParse(serverUrl) && protocols.includes(new URL(serverUrl).protocol)) return;
  throw new Error(
    `MORROW_SERVER_URL must be an ${protocols.join(' or ')} URL, but is "${serverUrl}". ` +
      'Set it in .env and restart Metro.',
  );
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // The transform cache is not keyed on the environment.
  cacheVersion: serverUrl,
  transformer: {
    // Metro calls this once for each bundle. The phone dev entry needs no server.
    getTransformOptions(entryFiles, { dev }) {
      if (entryFiles.includes(path.join(__dirname, 'index.ts'))) validateServerUrl(dev);
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});
