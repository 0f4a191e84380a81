const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app's text is English, so its layout must not mirror on an Arabic or Hebrew phone. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, manifestConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    application.$['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });
}

/** Registers the verified links of apiUrl's host: shared links and Android's sign-in return. */
function withVerifiedLinks(config, apiUrl) {
  if (!apiUrl) return config;
  const host = new URL(apiUrl).hostname;

  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: ['/open/', '/auth/callback'].map(pathPrefix => ({
            scheme: 'https',
            host,
            pathPrefix,
          })),
        },
      ],
    },
  };
}

// config is the content of app.json.
module.exports = ({ config }) =>
  withLeftToRightLayout(withVerifiedLinks(config, process.env.EXPO_PUBLIC_API_URL));
