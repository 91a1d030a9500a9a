const { name, slug, version, primaryColor } = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png', themeColor: primaryColor },
};
