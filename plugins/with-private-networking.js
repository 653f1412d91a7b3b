const { withAppDelegate, withMainApplication } = require('expo/config-plugins');

// By default OkHttp resends a POST after a connection failure, so a write could run twice.
// The builder without a Context has no disk cache.
const OKHTTP_PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const ANDROID_STATEMENT = `${OKHTTP_PROVIDER}.setOkHttpClientFactory {
      ${OKHTTP_PROVIDER}.createClientBuilder().retryOnConnectionFailure(false).build()
    }`;

// By default URLSession writes responses to disk together with their request headers, which hold the token.
const IOS_STATEMENT = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)';

function insertStatement(file, anchorPattern, statement) {
  if (file.contents.includes(statement)) {
    return;
  }
  if (!anchorPattern.test(file.contents)) {
    throw new Error(`${file.path} has no match for ${anchorPattern}`);
  }
  file.contents = file.contents.replace(anchorPattern, (anchor) => `${anchor}\n    ${statement}`);
}

/** Configures both HTTP stacks, before React Native loads, to keep no response on disk and to resend no request. */
module.exports = function withPrivateNetworking(config) {
  const androidConfig = withMainApplication(config, (modConfig) => {
    insertStatement(modConfig.modResults, /super\.onCreate\(\)/, ANDROID_STATEMENT);
    return modConfig;
  });
  return withAppDelegate(androidConfig, (modConfig) => {
    insertStatement(modConfig.modResults, /didFinishLaunchingWithOptions[^{]*-> Bool \{/, IOS_STATEMENT);
    return modConfig;
  });
};
