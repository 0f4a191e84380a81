// Adds the verified links of the API's host to app.json: shared links and Android's sign-in return.
module.exports = ({ config }) => {
  if (!process.env.EXPO_PUBLIC_API_URL) return config;
  const host = new URL(process.env.EXPO_PUBLIC_API_URL).hostname;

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
};
