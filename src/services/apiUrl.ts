/** Returns the server address without a trailing slash. Expo inlines the variable at build time. */
export function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is required');
  return apiUrl.replace(/\/$/, '');
}
