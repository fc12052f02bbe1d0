import { Client, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withMaintenanceClient(databaseUrl, async (client, name) => {
    await client.query(`drop database if exists ${escapeIdentifier(name)}`);
  });
}

export async function withClient<Result>(
  databaseUrl: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, a lost connection would end this process and orphan its child processes.
  client.on('error', (error) => console.error(`PostgreSQL connection lost: ${error.message}`));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL.',
    );
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Connects to the `postgres` database of the same server, since the named one may not exist. */
async function withMaintenanceClient(
  databaseUrl: string,
  operation: (client: Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = '/postgres';
  await withClient(url.href, (client) => operation(client, databaseName));
}
