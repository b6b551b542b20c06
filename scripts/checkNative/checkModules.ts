import assert from 'node:assert/strict';
import { readdirSync, rmSync } from 'node:fs';
import { basename } from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  assertContains,
  findCaptures,
  findFiles,
  KOTLIN_DIRECTORY,
  readText,
  runReactNative,
} from './project';

const OUTPUT_DIRECTORY = 'build/codegen';
const IOS_SPEC_DIRECTORY = `${OUTPUT_DIRECTORY}/build/generated/ios/ReactCodegen`;
// Only Gradle applies `javaPackageName`; the CLI uses this default package.
const JAVA_SPEC_DIRECTORY = `${OUTPUT_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_MODULE_DIRECTORY = 'ios/SecondSupper/Modules';

/** `NativeBilling` is implemented by `BillingModule` in both Swift and Kotlin. */
function getClassName(moduleName: string): string {
  return `${moduleName.replace(/^Native|(IOS|Android)$/g, '')}Module`;
}

function checkIosModule(moduleName: string): void {
  const adapterPath = `${IOS_MODULE_DIRECTORY}/RCT${moduleName}.mm`;
  const swiftPath = `${IOS_MODULE_DIRECTORY}/${getClassName(moduleName)}.swift`;
  assertContains('package.json', `"${moduleName}": "RCT${moduleName}"`);
  assertContains(adapterPath, `@implementation RCT${moduleName} {`);
  assertContains(adapterPath, `return @"${moduleName}";`);
  assertContains(adapterPath, `${moduleName}SpecJSI`);

  const [protocolBody] = findCaptures(
    readText(`${IOS_SPEC_DIRECTORY}/AppSpecs/AppSpecs.h`),
    new RegExp(`@protocol ${moduleName}Spec (.*?)@end`, 'gs'),
  );
  for (const signature of findCaptures(protocolBody, /^(- [^;]+);/gm)) {
    const selector = findCaptures(signature, /(\w+:)/g).join('');
    assertContains(adapterPath, signature);
    assertContains(swiftPath, `@objc(${selector})`);
  }
}

function checkAndroidModule(moduleName: string): void {
  const className = getClassName(moduleName);
  const [kotlinPath] = findFiles(new RegExp(`/${className}\\.kt$`));
  assert(kotlinPath, `${className}.kt does not exist`);
  assertContains(kotlinPath, `: ${moduleName}Spec(reactContext)`);
  assertContains(
    `${KOTLIN_DIRECTORY}/AppPackage.kt`,
    `${moduleName}Spec.NAME to ::${className}`,
  );

  const javaSpec = readText(`${JAVA_SPEC_DIRECTORY}/${moduleName}Spec.java`);
  for (const signature of findCaptures(javaSpec, /abstract \w+ (.+)\);/g)) {
    const kotlinSignature = signature.replace(/(\w+) (\w+)/g, '$2: $1');
    assertContains(kotlinPath, `override fun ${kotlinSignature}`);
  }
}

/** Runs codegen, then asserts that each module is registered and has its generated methods. */
export function checkModules(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runReactNative(
    'codegen',
    '--platform=all',
    `--outputPath=${OUTPUT_DIRECTORY}`,
  );

  for (const fileName of readdirSync(codegenConfig.jsSrcsDir)) {
    const moduleName = basename(fileName, '.ts');
    assertContains(`${codegenConfig.jsSrcsDir}/${fileName}`, `'${moduleName}'`);
    if (!moduleName.endsWith('Android')) {
      checkIosModule(moduleName);
    }
    if (!moduleName.endsWith('IOS')) {
      checkAndroidModule(moduleName);
    }
  }
}
