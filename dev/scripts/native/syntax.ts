import path from 'node:path';

import cpp from '@ast-grep/lang-cpp';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';

import { listFiles, readText } from './files';

registerDynamicLanguage({ cpp, kotlin, swift });

/** The parser recovers by wrapping text in an ERROR node or by inserting an empty token. */
function findErrorNode(node: SgNode): SgNode | undefined {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index)) {
    return node;
  }
  return node.children().map(findErrorNode).find(Boolean);
}

function parseSource(language: string, text: string): void {
  const node = findErrorNode(parse(language, text).root());
  if (node) {
    throw new Error(`Syntax error on line ${node.range().start.line + 1}.`);
  }
}

function parseXml(text: string): void {
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`Line ${result.err.line}: ${result.err.msg}`);
  }
}

function parsePlist(text: string): void {
  parseXml(text);
  plist.parse(text);
}

const PARSERS: Record<string, (text: string) => void> = {
  '.swift': (text) => parseSource('swift', text),
  '.kt': (text) => parseSource('kotlin', text),
  '.cpp': (text) => parseSource('cpp', text),
  '.xml': parseXml,
  '.svg': parseXml,
  '.storyboard': parseXml,
  '.xcscheme': parseXml,
  '.plist': parsePlist,
  '.entitlements': parsePlist,
  '.xcprivacy': parsePlist,
  '.json': JSON.parse,
};

export function checkSyntax(): string[] {
  return ['android', 'ios', 'cpp'].flatMap(listFiles).flatMap((file) => {
    try {
      PARSERS[path.extname(file)]?.(readText(file));
      return [];
    } catch (error) {
      return [`${file}: ${(error as Error).message}`];
    }
  });
}
