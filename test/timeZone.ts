/** Zones from UTC−11 to UTC+14, with clock changes in both hemispheres. Santiago's happen at midnight. */
export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Europe/Stockholm',
  'Asia/Kolkata',
  'Australia/Sydney',
  'Pacific/Kiritimati',
];

/** Sets the device's IANA time zone until the current test ends. Tests start in Europe/London. */
export function setTimeZone(timeZone: string) {
  globalThis.setProcessTimeZone(timeZone);
}
