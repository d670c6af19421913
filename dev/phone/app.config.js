const { name, slug, scheme, platforms, userInterfaceStyle, ios, android } =
  require('../../app.json').expo;

// This project supplies only the JavaScript. The native app is built from the root project.
module.exports = {
  name,
  slug,
  scheme,
  platforms,
  userInterfaceStyle,
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
