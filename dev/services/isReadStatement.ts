export function isReadStatement(sql: string): boolean {
  return /^\s*(SELECT|WITH)/.test(sql);
}
