import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['tests/{domain,server}/**/*.test.ts'],
    setupFiles: ['tests/support/seed.ts'],
    globalSetup: ['tests/support/buildServerBundle.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
