/** Returns the meal name or status of each stored night, keyed by date. */
export async function readStoredPlan(connection) {
  const rows = await connection.executeSql(
    'SELECT date, status, mealName FROM nights',
  );
  return Object.fromEntries(
    rows.map(row => [row.date, row.mealName ?? row.status]),
  );
}
