import { createConnection } from 'mysql2/promise';

import { runQuery } from '../../dev/stack/database';
import { runServerCommand } from '../../dev/stack/server-processes';
import type { ServerStack } from '../../dev/stack/server-stack';

/** Copies every table. The returned function restores the copy once, and runs `graftline mark-restored`. */
export async function createDatabaseBackup(stack: ServerStack): Promise<() => Promise<void>> {
  const tableNames: string[] = (await runQuery(stack.databaseUrl, 'SHOW TABLES')).flatMap(Object.values);
  for (const tableName of tableNames) {
    await runQuery(stack.databaseUrl, 'CREATE TABLE ?? AS SELECT * FROM ??', [
      `backup_${tableName}`,
      tableName,
    ]);
  }

  return async () => {
    const connection = await createConnection(stack.databaseUrl);
    await connection.query('SET foreign_key_checks = 0');
    await connection.beginTransaction();
    for (const tableName of tableNames) {
      await connection.query('DELETE FROM ??', [tableName]);
      await connection.query('INSERT INTO ?? SELECT * FROM ??', [tableName, `backup_${tableName}`]);
    }
    await connection.commit();
    await connection.query('DROP TABLE ??', [tableNames.map((tableName) => `backup_${tableName}`)]);
    await connection.end();
    await runServerCommand(['mark-restored'], stack.environment);
  };
}
