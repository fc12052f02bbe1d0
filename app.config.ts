import type { ConfigContext } from 'expo/config';

/** The production configuration is app.json. This fails a build that has no secure server address. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
  }
  // Sentry's plugin uploads source maps, and would fail a build that has no token.
  if (!process.env.SENTRY_AUTH_TOKEN) return config;
  return { ...config, plugins: [...(config.plugins ?? []), '@sentry/react-native/expo'] };
}
