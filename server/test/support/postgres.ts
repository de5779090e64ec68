import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the server at TEST_DATABASE_URL. */
export async function createScratchDatabase(template = 'template0') {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} template ${template}`);
  const url = new URL(name, process.env.TEST_DATABASE_URL).href;
  return { name, url, drop: () => administer(`drop database ${name} with (force)`) };
}
