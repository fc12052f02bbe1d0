import type { ExpoConfig } from 'expo/config';

import { expo as productionConfig } from '../app.json';

// Asset paths are relative to the project, which here is dev/.
const rebasedJson = JSON.stringify(productionConfig).replaceAll('./assets/', '../assets/');

const config: ExpoConfig = {
  ...(JSON.parse(rebasedJson) as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
