import assert from 'node:assert/strict';
import { basename, dirname, parse, relative } from 'node:path';
import {
  ANDROID_MAIN_DIRECTORY,
  assertContains,
  findCaptures,
  findFiles,
  KOTLIN_DIRECTORY,
  readText,
} from './project';

/** Matches `@string/name` in XML and `R.string.name` in Kotlin. `abc_` names are AppCompat's. */
const RESOURCE_REFERENCE_PATTERN =
  /(?:@|(?<![\w.])R\.)([a-z]+)[/.](?!abc_)(\w+)/g;
const CLASS_REFERENCE_PATTERN =
  /(?:name="|targetClass="app\.secondsupper)(\.[\w.]+)"/g;

/** Returns the resources that the file at `path` defines, each as `type/name`. */
function getDefinedResources(path: string): string[] {
  const [resourceType] = basename(dirname(path)).split('-');
  const xml = path.endsWith('.xml') ? readText(path) : '';
  if (resourceType === 'values') {
    return [...xml.matchAll(/<(?:string-)?(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    );
  }
  return [
    `${resourceType}/${parse(path).name}`,
    ...findCaptures(xml, /@\+(id\/\w+)/g),
  ];
}

/** Asserts that each Kotlin package matches its directory, and that every reference resolves. */
export function checkAndroidProject(): void {
  for (const path of findFiles(/\.kt$/)) {
    const directory = relative(`${ANDROID_MAIN_DIRECTORY}/java`, dirname(path));
    const declaration = `package ${directory.replaceAll('/', '.')}`;
    assert(
      readText(path).startsWith(`${declaration}\n`),
      `${path} must declare ${declaration}`,
    );
  }

  const resources = findFiles(/\/res\/.+\.\w+$/).flatMap(getDefinedResources);
  for (const path of findFiles(/\.(kt|xml)$/)) {
    const source = readText(path);
    for (const [, type, name] of source.matchAll(RESOURCE_REFERENCE_PATTERN)) {
      assert(
        resources.includes(`${type}/${name}`),
        `${path} refers to the undefined resource ${type}/${name}`,
      );
    }
    for (const className of findCaptures(source, CLASS_REFERENCE_PATTERN)) {
      const classPath = KOTLIN_DIRECTORY + className.replaceAll('.', '/');
      assertContains(`${classPath}.kt`, `class ${basename(classPath)} :`);
    }
  }
}
