import initSqlJs from 'sql.js';

import type { Database } from '@/services/database';

/** Real SQLite, in memory. */
export async function createTestDatabase(): Promise<Database> {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const statement = sqlite.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows as never[];
    },
    async withTransactionAsync(task) {
      sqlite.exec('begin');
      try {
        await task();
        sqlite.exec('commit');
      } catch (error) {
        sqlite.exec('rollback');
        throw error;
      }
    },
  };
}
