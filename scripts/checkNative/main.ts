// Usage: npm run check:native [-- <check name>...]
import assert from 'node:assert/strict';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAutolinking } from './checkAutolinking';
import { checkBundles } from './checkBundles';
import { checkIdentifiers } from './checkIdentifiers';
import { checkLicences } from './checkLicences';
import { checkModules } from './checkModules';
import { checkPrivacy } from './checkPrivacy';
import { checkSyntax } from './checkSyntax';
import { checkXcodeProject } from './checkXcodeProject';

/** Each check throws at its first failed assertion. */
const CHECKS: Record<string, () => void | Promise<void>> = {
  syntax: checkSyntax,
  autolinking: checkAutolinking,
  modules: checkModules,
  xcode: checkXcodeProject,
  android: checkAndroidProject,
  identifiers: checkIdentifiers,
  privacy: checkPrivacy,
  licences: checkLicences,
  bundles: checkBundles,
};

async function runChecks(requestedNames: string[]): Promise<void> {
  const allNames = Object.keys(CHECKS);
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
    try {
      assert(allNames.includes(name), `expected one of ${allNames.join(', ')}`);
      await CHECKS[name]();
      console.log(`PASS ${name}`);
    } catch (error) {
      console.error(`FAIL ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
}

runChecks(process.argv.slice(2));
