import assert from 'node:assert/strict';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { findFiles, readText } from './project';

/** The parser recovers from a missing token by inserting a node with no text. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === ''
    ? [node]
    : node.children().flatMap(findSyntaxErrors);
}

/** Parses every Swift, Kotlin, XML, property list and JSON file of the native projects. */
export async function checkSyntax(): Promise<void> {
  registerDynamicLanguage({ kotlin, swift });
  for (const path of findFiles(/\.(kt|swift)$/)) {
    const language = path.endsWith('.kt') ? 'kotlin' : 'swift';
    const [error] = findSyntaxErrors(parse(language, readText(path)).root());
    if (error) {
      assert.fail(`${path}:${error.range().start.line + 1}: syntax error`);
    }
  }

  const plistPaths = findFiles(/\.(entitlements|plist|xcprivacy)$/);
  const xmlPaths = findFiles(/\.(storyboard|xcscheme|xml)$/);
  for (const path of [...plistPaths, ...xmlPaths]) {
    const result = XMLValidator.validate(readText(path));
    if (result !== true) {
      assert.fail(`${path}:${result.err.line}: ${result.err.msg}`);
    }
  }

  // plist is an ES module, which Node 20 cannot always require.
  const plist = await import('plist');
  for (const path of plistPaths) {
    assert.doesNotThrow(() => plist.parse(readText(path)), path);
  }

  for (const path of findFiles(/\.(json|storekit)$/)) {
    assert.doesNotThrow(() => JSON.parse(readText(path)), path);
  }
}
