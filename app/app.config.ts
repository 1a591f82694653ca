import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Reseller',
  slug: 'reseller',
  scheme: 'reseller',
  web: { output: 'single' },
} satisfies ExpoConfig;
