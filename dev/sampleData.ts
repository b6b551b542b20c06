import { openDatabase } from '../src/database/openDatabase';
import type { SqlConnection } from '../src/services/storage';

export async function insertSampleData(
  connection: SqlConnection,
): Promise<void> {
  await openDatabase(connection);
}
