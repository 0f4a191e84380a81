const { name, slug, version, scheme, userInterfaceStyle } = require('../app.json').expo;

// The development client is built from the root configuration; this root only serves JavaScript.
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: require.resolve('../assets/icon.png') },
};
