import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../support/browser/sharedConfig';

const COVERAGE_SPEC = 'routeCoverage.spec.js';

export default defineConfig(sharedConfig, {
  fullyParallel: true,
  workers: '100%',
  timeout: 600_000,
  projects: [
    { name: 'en', use: { locale: 'en-GB' }, testIgnore: COVERAGE_SPEC },
    { name: 'de', use: { locale: 'de-DE' }, testIgnore: COVERAGE_SPEC },
    { name: 'coverage', testMatch: COVERAGE_SPEC, dependencies: ['en', 'de'] },
  ],
});
