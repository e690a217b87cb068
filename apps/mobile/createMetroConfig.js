const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the Expo project in `projectRoot` that bundles this app. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // City lists are assets, so they load on demand and stay out of the JavaScript bundle.
  config.resolver.assetExts.push('tsv');
  // An export inlines this variable in cached modules, so a new value must not reuse them.
  config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

  return withNativeWind(config, {
    input: require.resolve('./global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
