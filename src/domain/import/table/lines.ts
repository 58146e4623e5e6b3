import Papa from 'papaparse';

export function findLineEnd(text: string, offset: number): number {
  const index = text.indexOf('\n', offset);
  return index < 0 ? text.length : index;
}

/** Returns null when the quotes of `line` are malformed. */
export function splitLine(line: string, delimiter: string): string[] | null {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length === 0 && data.length === 1 ? data[0]! : null;
}

/** A spreadsheet that expects another delimiter saves each row as one quoted cell. */
export function unwrapRow(cells: string[], delimiter: string): string[] | null {
  return cells.length === 1 && cells[0]!.includes(delimiter)
    ? splitLine(cells[0]!, delimiter)
    : null;
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

/** Removes the spaces that follow a delimiter outside quotes. They would hide an opening quote. */
export function removePadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`("[^"]*")|([${delimiter}]) +`, 'g'), '$1$2');
}
