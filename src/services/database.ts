import { openDatabaseAsync } from 'expo-sqlite';

type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export function openDatabase(): Promise<Database> {
  return openDatabaseAsync('quietlink.db');
}
