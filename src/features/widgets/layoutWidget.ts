/** Lays a widget out as plain boxes and texts. Android and the in-app preview both draw them. */
import { addDays, getLocalDate } from '@/domain/dates';
import { getCurrentQuote, listCurrentDates } from '@/domain/widgets/content';
import {
  SNAPSHOT_VERSION,
  type WidgetBook,
  type WidgetDate,
  type WidgetSnapshot,
} from '@/domain/widgets/snapshot';
import type { Translator } from '@/i18n/createTranslator';
import { type Colors, coverPalettes, fonts, radii, spacing } from '@/theme';

export type WidgetKind = 'upcoming' | 'quote';

export interface BoxStyle {
  width?: number;
  height?: number;
  flexDirection?: 'row';
  alignItems?: 'center';
  justifyContent?: 'flex-end' | 'space-between';
  gap?: number;
  padding?: number;
  borderRadius?: number;
  backgroundColor?: string;
}

export interface TextStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  color: string;
}

export type WidgetNode =
  | { style: BoxStyle; children: WidgetNode[] }
  | { style: TextStyle; text: string; maxLines: number };

export interface WidgetContext {
  /** In density-independent pixels. */
  width: number;
  height: number;
  colors: Colors;
  now: Date;
  i18n: Translator;
}

export interface WidgetLayout {
  root: WidgetNode;
  /** The deep link path that a tap opens. Null opens the app where it was. */
  path: string | null;
}

const PADDING = spacing.lg;
const ROW_HEIGHT = 48;
const ROW_GAP = spacing.md;
const COVER_WIDTH = 32;
const MIN_WIDTH_FOR_TWO_COLUMNS = 220;
const MIN_HEIGHT_FOR_ILLUSTRATION = 104;
const QUOTE_FONT_SIZES = [26, 22, 19, 17, 14];

const TEXT_STYLES = {
  caption: { fontFamily: fonts.mono, fontSize: 10, lineHeight: 14, letterSpacing: 1 },
  title: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

function createBox(style: BoxStyle, children: WidgetNode[] = []): WidgetNode {
  return { style, children };
}

function createText(
  variant: keyof typeof TEXT_STYLES,
  text: string,
  color: string,
  maxLines = 1,
): WidgetNode {
  const content = variant === 'caption' ? text.toUpperCase() : text;
  return { style: { ...TEXT_STYLES[variant], color }, text: content, maxLines };
}

function layoutCover(coverColor: string, motifColor: string): WidgetNode {
  const cover = { width: COVER_WIDTH, height: ROW_HEIGHT, borderRadius: 3, padding: 8 };
  return createBox({ ...cover, justifyContent: 'flex-end', backgroundColor: coverColor }, [
    createBox({ width: 16, height: 16, borderRadius: 8, backgroundColor: motifColor }),
  ]);
}

function layoutMessage(
  key: 'signedOut' | 'noDates' | 'noQuotes',
  { width, height, colors, i18n }: WidgetContext,
): WidgetNode {
  const covers = coverPalettes
    .slice(0, 3)
    .map(({ background, motif }) => layoutCover(background, motif));
  return createBox({ width, height, justifyContent: 'space-between' }, [
    height >= MIN_HEIGHT_FOR_ILLUSTRATION
      ? createBox({ flexDirection: 'row', gap: spacing.xs }, covers)
      : createText('caption', i18n.t('appName'), colors.accent),
    createBox({ width, gap: 2 }, [
      createText('title', i18n.t(`widgets:${key}.title`), colors.text, 2),
      createText('detail', i18n.t(`widgets:${key}.message`), colors.textMuted, 2),
    ]),
  ]);
}

function layoutDate(item: WidgetDate, { width, colors, now, i18n }: WidgetContext): WidgetNode {
  const today = getLocalDate(now);
  const laterLabel = item.date === addDays(today, 1) ? i18n.t('days.tomorrow') : item.dateLabel;
  return createBox({ width }, [
    item.date === today
      ? createText('caption', i18n.t('days.today'), colors.accent)
      : createText('caption', laterLabel, colors.textMuted),
    createText('title', item.title, colors.text),
    createText('detail', item.detail, colors.textMuted),
  ]);
}

function layoutBook(book: WidgetBook, { width, colors }: WidgetContext): WidgetNode {
  const textWidth = width - COVER_WIDTH - spacing.sm;
  const bar = { height: 4, borderRadius: 2 };
  return createBox({ width, flexDirection: 'row', alignItems: 'center', gap: spacing.sm }, [
    layoutCover(book.coverColor, book.motifColor),
    createBox({ width: textWidth, gap: spacing.xs }, [
      createText('title', book.title, colors.text),
      createBox({ ...bar, width: textWidth, backgroundColor: colors.border }, [
        createBox({
          ...bar,
          width: Math.round(textWidth * book.fraction),
          backgroundColor: colors.accent,
        }),
      ]),
      createText('detail', book.progressLabel, colors.textMuted),
    ]),
  ]);
}

function layoutUpcoming(snapshot: WidgetSnapshot, context: WidgetContext): WidgetNode {
  const rowCount = Math.max(1, Math.floor((context.height + ROW_GAP) / (ROW_HEIGHT + ROW_GAP)));
  const dates = listCurrentDates(snapshot, context.now).slice(0, rowCount);
  const hasBookColumn = dates.length === 0 || context.width >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const books = hasBookColumn ? snapshot.books.slice(0, rowCount) : [];
  if (dates.length === 0 && books.length === 0) {
    return layoutMessage('noDates', context);
  }
  const isSplit = dates.length > 0 && books.length > 0;
  const width = isSplit ? Math.floor((context.width - spacing.lg) / 2) : context.width;
  const columns = [
    dates.map((item) => layoutDate(item, { ...context, width })),
    books.map((book) => layoutBook(book, { ...context, width })),
  ];
  return createBox(
    { flexDirection: 'row', gap: spacing.lg },
    columns
      .filter((rows) => rows.length > 0)
      .map((rows) => createBox({ width, gap: ROW_GAP }, rows)),
  );
}

/** Picks the largest size at which `text` is estimated to fit. A longer text is truncated. */
function fitQuote(text: string, width: number, height: number) {
  const candidates = QUOTE_FONT_SIZES.map((fontSize) => {
    const lineHeight = Math.round(fontSize * 1.25);
    return { fontSize, lineHeight, maxLines: Math.max(1, Math.floor(height / lineHeight)) };
  });
  // A Latin character is about half an em wide, and a CJK character a whole one.
  const emCount = (text.length + (text.match(/[\u2e80-\ud7ff]/g)?.length ?? 0)) / 2;
  const fitting = candidates.find(
    ({ fontSize, maxLines }) => emCount * fontSize <= width * maxLines,
  );
  return fitting ?? candidates.at(-1)!;
}

function layoutQuote(snapshot: WidgetSnapshot, context: WidgetContext): WidgetLayout {
  const { width, height, colors, now } = context;
  const quote = getCurrentQuote(snapshot, now);
  if (!quote) {
    return { root: layoutMessage('noQuotes', context), path: null };
  }
  const textHeight = height - TEXT_STYLES.caption.lineHeight - spacing.xs;
  const { maxLines, ...size } = fitQuote(quote.text, width, textHeight);
  const root = createBox({ width, height, justifyContent: 'space-between' }, [
    { style: { ...size, fontFamily: fonts.serif, color: colors.text }, text: quote.text, maxLines },
    createText('caption', quote.attribution, colors.accent),
  ]);
  return { root, path: quote.path };
}

function layoutContent(
  kind: WidgetKind,
  snapshot: WidgetSnapshot | null,
  context: WidgetContext,
): WidgetLayout {
  if (snapshot?.version !== SNAPSHOT_VERSION) {
    return { root: layoutMessage('signedOut', context), path: null };
  }
  return kind === 'quote'
    ? layoutQuote(snapshot, context)
    : { root: layoutUpcoming(snapshot, context), path: null };
}

export function layoutWidget(
  kind: WidgetKind,
  snapshot: WidgetSnapshot | null,
  context: WidgetContext,
): WidgetLayout {
  const { width, height, colors } = context;
  const contentSize = { width: width - 2 * PADDING, height: height - 2 * PADDING };
  const { root, path } = layoutContent(kind, snapshot, { ...context, ...contentSize });
  const surface = { padding: PADDING, borderRadius: radii.card, backgroundColor: colors.surface };
  return { root: createBox({ width, height, ...surface }, [root]), path };
}

/** The texts of a widget in reading order, for screen readers. */
export function listTexts(node: WidgetNode): string[] {
  return 'text' in node ? [node.text].filter(Boolean) : node.children.flatMap(listTexts);
}
