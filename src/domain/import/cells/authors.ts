import { cleanLine } from './text';

/**
 * How a cell writes its names: one "First Last", a comma-separated list of them, "Last, First",
 * or any of these.
 */
export type NameFormat = 'single' | 'list' | 'inverted' | 'unknown';

const NAME_SUFFIX = /^(?:[JS]r|I{2,3}|IV|Ph\.? ?D|M\.?D|Esq|Inc|Ltd)\.?$/i;
const CONTRIBUTOR_ROLE =
  /translat|narrat|illustrat|foreword|afterword|introduction|preface|cover|reader|photograph/i;
const TRAILING_ROLE = /\(([^()]*)\)$/;
const AUTHOR_ROLE = /\((?:goodreads )?(?:author|editor)\)/gi;
const TRAILING_INITIAL = /(?:^|[\s.])[A-Z]\.?$/;

function splitAt(text: string, separator: string | RegExp): string[] {
  return text.split(separator).map(cleanLine).filter(Boolean);
}

/** "King, Martin Luther, Jr." becomes "Martin Luther King Jr.". */
function reorderName(name: string): string {
  const parts = splitAt(name, ',');
  const [lastName = '', ...givenNames] = parts.filter((part) => !NAME_SUFFIX.test(part));
  const suffixes = parts.filter((part) => NAME_SUFFIX.test(part));
  return [...givenNames, lastName, ...suffixes].join(' ').trim();
}

/** Splits at semicolons if there are any, and otherwise at commas that do not precede a suffix. */
function splitNameList(text: string): string[] {
  if (text.includes(';')) {
    return splitAt(text, ';');
  }
  const names: string[] = [];
  for (const part of splitAt(text, ',')) {
    names.push(names.length > 0 && NAME_SUFFIX.test(part) ? `${names.pop()}, ${part}` : part);
  }
  return names;
}

/** Tells "Austen, Jane" and "Le Guin, Ursula K." from "Terry Pratchett, Neil Gaiman". */
function splitUnknownFormat(text: string): string[] {
  const names = splitNameList(text);
  const isInverted =
    names.length === 2 &&
    (names.some((name) => !name.includes(' ')) || TRAILING_INITIAL.test(names[1]!));
  // Some stores put a comma into "Steven D. Levitt" without inverting it.
  if (isInverted && / [A-Z]\.$/.test(names[0]!)) {
    return [names.join(' ')];
  }
  return isInverted ? [reorderName(text)] : names;
}

function splitNames(text: string, format: NameFormat): string[] {
  switch (format) {
    case 'single':
      return [cleanLine(text)];
    case 'list':
      return splitNameList(text);
    case 'inverted':
      return splitAt(text, /[|;]| & /).map(reorderName);
    case 'unknown':
      return splitAt(text, /[|;]| & | and /).flatMap(splitUnknownFormat);
  }
}

function isContributor(name: string): boolean {
  return CONTRIBUTOR_ROLE.test(TRAILING_ROLE.exec(name)?.[1] ?? '');
}

/** Returns "First Last" names, without people marked as translators, narrators and the like. */
export function parseAuthors(text: string, format: NameFormat): string[] {
  const names = text.includes('(')
    ? splitNames(text.replace(AUTHOR_ROLE, ''), format).filter((name) => !isContributor(name))
    : splitNames(text, format);
  return names.filter(Boolean);
}

/** Drops the contributors from a `|`-separated list of names, given the parallel list of roles. */
export function removeContributors(names: string, roles: string): string {
  const roleList = roles.split('|');
  return names
    .split('|')
    .filter((_, index) => !CONTRIBUTOR_ROLE.test(roleList[index] ?? ''))
    .join('|');
}
