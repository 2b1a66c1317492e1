// Expo compiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import { LOCALES, type Locale } from '@onhand/core/locale';
import { PRODUCT_NAME } from '@onhand/core/product';
import type { ExpoConfig } from 'expo/config';

import { COLORS } from './src/ui/tokens';

const slug = PRODUCT_NAME.toLowerCase();

export const APPLICATION_ID = `app.${slug}.mobile`;

/** An https link to the server opens the installed app if its path starts with one of these. */
export const APP_LINK_PATH_PREFIXES = ['/cv/', '/thread/', '/shift/', '/search'];

const IOS_PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: `${PRODUCT_NAME} uses the camera to take the photo for your CV.`,
    NSPhotoLibraryUsageDescription: `${PRODUCT_NAME} uses only the photo that you choose for your CV.`,
    NSLocationWhenInUseUsageDescription: `${PRODUCT_NAME} uses your approximate location to find the nearest city. Your location stays on your device.`,
  },
  fr: {
    NSCameraUsageDescription: `${PRODUCT_NAME} utilise l’appareil photo pour prendre la photo de votre CV.`,
    NSPhotoLibraryUsageDescription: `${PRODUCT_NAME} utilise uniquement la photo que vous choisissez pour votre CV.`,
    NSLocationWhenInUseUsageDescription: `${PRODUCT_NAME} utilise votre position approximative pour trouver la ville la plus proche. Votre position reste sur votre appareil.`,
  },
} satisfies Record<Locale, object>;

const apiUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');
/** Phones verify app links over https only, so a development server has none. */
const appLinkHosts = apiUrl?.protocol === 'https:' ? [apiUrl.hostname] : [];

const config: ExpoConfig = {
  name: PRODUCT_NAME,
  slug,
  scheme: slug,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: COLORS.light.background,
  primaryColor: COLORS.light.brand,
  locales: Object.fromEntries(
    LOCALES.map((locale) => [locale, { ios: IOS_PERMISSION_TEXTS[locale] }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...IOS_PERMISSION_TEXTS.en,
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.light.hero,
    },
    // A cloud backup would keep cached messages and CVs after the account is deleted.
    allowBackup: false,
    // Expo's template and modules declare these, but the app does not use them.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      category: ['BROWSABLE', 'DEFAULT'],
      autoVerify: true,
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.brand }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: COLORS.dark.background },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
