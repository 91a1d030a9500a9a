const { name, slug, version, primaryColor, experiments } = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name,
  slug,
  version,
  experiments,
  platforms: ['web'],
  web: { favicon: '../assets/favicon.png', themeColor: primaryColor },
};
