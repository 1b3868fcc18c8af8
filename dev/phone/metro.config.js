const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build always requests /index.bundle, so the same build can run either entry.
module.exports = mergeConfig(appConfig, {
  server: {
    rewriteRequestUrl: (url) =>
      url.replace(/^(https?:\/\/[^/]+)?\/index\.bundle/, '$1/dev/phone/index.bundle'),
  },
});
