const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default, plus the debug id by which Sentry finds a bundle's source map. Sentry's replay
// code runs only in a browser, so it is left out.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
