import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/cluster/**/*.test.ts'],
    exclude: [],
    globalSetup: ['test/cluster/support/global-setup.ts'],
    maxWorkers: 2,
  },
});
