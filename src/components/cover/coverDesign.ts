import { hashText } from '@/domain/text';
import { type CoverMotif, coverMotifs, type CoverPalette, coverPalettes } from '@/theme';

export interface CoverSubject {
  title: string;
  authors: readonly string[];
}

/** The same title and first author give the same design on every device and public page. */
export function getCoverDesign({ title, authors }: CoverSubject): {
  palette: CoverPalette;
  motif: CoverMotif;
} {
  const hash = hashText(`${title}\n${authors[0] ?? ''}`.toLowerCase());
  return {
    palette: coverPalettes[hash % coverPalettes.length]!,
    motif: coverMotifs[(hash >>> 8) % coverMotifs.length]!,
  };
}

/** Returns the title's font size as a fraction of the cover's width. */
export function getTitleScale(title: string): number {
  const longestWordLength = Math.max(
    ...title.split(/[\s\u3000-\u9fff-]/).map((word) => word.length),
  );
  const scaleForLength = title.length > 60 ? 0.09 : title.length > 30 ? 0.11 : 0.145;
  return Math.max(0.085, Math.min(scaleForLength, 1.36 / Math.max(1, longestWordLength)));
}
