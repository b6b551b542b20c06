import { execFileSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH` if it is set, otherwise the path of `chromium` on `PATH`. */
export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}
