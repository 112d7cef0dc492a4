const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = {
  resolver: {
    // The ES module of shpjs imports a package with no React Native export; its CommonJS one does not.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        moduleName === 'shpjs' ? { ...context, isESMImport: false } : context,
        moduleName,
        platform,
      ),
  },
};

module.exports = withSentryConfig(
  mergeConfig(getDefaultConfig(__dirname), config),
);
