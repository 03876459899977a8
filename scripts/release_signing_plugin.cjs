const {withAppBuildGradle} = require('expo/config-plugins');

const SIGNING_BLOCK = `
// Without ANDROID_KEYSTORE_PATH, a release build is unsigned; it never uses the debug key.
android {
    signingConfigs {
        release {
            storeFile = System.getenv('ANDROID_KEYSTORE_PATH') ? file(System.getenv('ANDROID_KEYSTORE_PATH')) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = System.getenv('ANDROID_KEYSTORE_PATH') ? signingConfigs.release : null
}
`;

/** Expo config plugin that keeps release signing in `android/` when the project is regenerated. */
module.exports = function withReleaseSigning(appConfig) {
  return withAppBuildGradle(appConfig, config => {
    if (!config.modResults.contents.includes(SIGNING_BLOCK)) {
      config.modResults.contents += SIGNING_BLOCK;
    }
    return config;
  });
};
