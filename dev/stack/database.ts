import { createConnection, type RowDataPacket } from 'mysql2/promise';

import { MYSQL_URL } from './addresses';

export function getDatabaseUrl(databaseName: string): string {
  return new URL(`/${databaseName}`, MYSQL_URL).href;
}

export async function runQuery(url: string, sql: string, values: unknown[] = []): Promise<RowDataPacket[]> {
  const connection = await createConnection({ uri: url, dateStrings: true });
  try {
    const [rows] = await connection.query<RowDataPacket[]>(sql, values);
    return rows;
  } finally {
    await connection.end();
  }
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runQuery(MYSQL_URL, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4', [databaseName]);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(MYSQL_URL, 'DROP DATABASE IF EXISTS ??', [databaseName]);
}

/** Returns every cell of every table as text, binary columns included, keyed by table name. */
export async function dumpTables(databaseUrl: string): Promise<Record<string, string>> {
  const textByTable: Record<string, string> = {};
  for (const tableName of (await runQuery(databaseUrl, 'SHOW TABLES')).flatMap(Object.values)) {
    const rows = await runQuery(databaseUrl, 'SELECT * FROM ??', [tableName]);
    textByTable[tableName] = rows
      .flatMap(Object.values)
      .map((cell) => JSON.stringify(Buffer.isBuffer(cell) ? cell.toString('latin1') : cell))
      .join('\n');
  }
  return textByTable;
}
