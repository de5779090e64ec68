import { defineConfig } from 'vitest/config';

const withDatabase = {
  globalSetup: 'server/test/support/templateDatabase.ts',
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/test/**/*.test.ts'],
          setupFiles: 'core/test/seed.ts',
          testTimeout: 30_000,
        },
      },
      // On the embedded database, or on PostgreSQL where TEST_DATABASE_URL names one.
      {
        test: {
          name: 'api',
          include: ['server/test/**/*.test.ts'],
          exclude: ['server/test/races/**'],
          ...withDatabase,
        },
      },
      {
        test: {
          name: 'races',
          include: ['server/test/races/**/*.test.ts'],
          setupFiles: 'server/test/support/needsPostgres.ts',
          ...withDatabase,
        },
      },
      {
        test: { name: 'e2e', include: ['e2e/**/*.test.ts'], ...withDatabase, testTimeout: 180_000 },
      },
    ],
  },
});
