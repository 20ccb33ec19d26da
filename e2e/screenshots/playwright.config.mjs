import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config.mjs';

export default defineConfig({
  ...baseConfig,
  testMatch: '*.mjs',
  testIgnore: 'playwright.config.mjs',
  outputDir: '../../test-results/screenshots',
  projects: [
    {name: 'light', use: {deviceOptions: {scale: 2}}},
    {name: 'dark', use: {deviceOptions: {scale: 2, colorScheme: 'dark'}}},
    {name: 'german', use: {deviceOptions: {scale: 2, language: 'de', width: 320, height: 640}}},
  ],
});
