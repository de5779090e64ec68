// The embedded database runs transactions one at a time, so a race on it proves nothing.
if (!process.env.TEST_DATABASE_URL) {
  throw new Error('This suite needs PostgreSQL. Set TEST_DATABASE_URL, or run .ci/run.');
}
