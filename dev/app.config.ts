import type { ExpoConfig } from 'expo/config';

import { expo as productionConfig } from '../app.json';

const config: ExpoConfig = {
  ...(productionConfig as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
