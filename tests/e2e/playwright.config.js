import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../support/browser/sharedConfig';

export default defineConfig(sharedConfig);
