/** Bundles the browser preview. The only module mapping is react-native to react-native-web. */
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');

const config = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
  serializer: { getModulesRunBeforeMainModule: () => [] },
  server: {
    enhanceMiddleware: (middleware) => (request, response, next) => {
      if (request.url.split('?')[0] !== '/') return middleware(request, response, next);
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      return response.end(readFileSync(path.join(__dirname, 'preview/index.html')));
    },
  },
});

module.exports = config;
