// Expo compiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { LOCALES } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/ui/tokens';

const slug = PRODUCT_NAME.toLowerCase();
const applicationId = `app.${slug}.mobile`;

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug,
  scheme: slug,
  userInterfaceStyle: 'automatic',
  backgroundColor: COLORS.light.background,
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: { package: applicationId },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
};

export default config;
