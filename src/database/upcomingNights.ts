import type { LocalDate, StoredNight } from '../domain/planning/types';
import type { SqlConnection } from '../services/storage';

/** Returns every stored night on or after `firstDate`, in date order. */
export function listNightsFrom(
  connection: SqlConnection,
  firstDate: LocalDate,
): Promise<StoredNight[]> {
  return connection.executeSql<StoredNight>(
    'SELECT * FROM nights WHERE date >= ? ORDER BY date',
    [firstDate],
  );
}
