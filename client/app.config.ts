import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sparedex',
  slug: 'sparedex',
  scheme: 'sparedex',
  experiments: { reactCompiler: true },
};

export default config;
