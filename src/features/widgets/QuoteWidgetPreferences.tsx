import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactNode, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, Section, SegmentedControl } from '@/components';
import { updateProfile } from '@/domain/changes';
import type { Book, Profile, WidgetQuoteSource } from '@/domain/records';
import { getQuoteSource, listSourceQuotes } from '@/domain/widgets/selection';
import { BookPickerSheet } from '@/features/common/BookPickerSheet';
import { useCommit } from '@/features/common/useCommit';
import { useSheet } from '@/features/common/useSheet';
import { useLibrary } from '@/runtime/hooks';

const ROTATIONS: Profile['widgetRotationMinutes'][] = [15, 60, 360, 1440];

export function QuoteWidgetPreferences(): ReactNode {
  const { t } = useTranslation('widgets');
  const commit = useCommit();
  const bookSheet = useSheet();
  const annotations = useLibrary((data) => data.annotations);
  const rotationMinutes = useLibrary((data) => data.profile.widgetRotationMinutes);
  const source = useLibrary(getQuoteSource);
  const sourceBook = useLibrary((data) =>
    source?.kind === 'book' ? data.books.get(source.bookId) : undefined,
  );
  const quotedBookIds = useMemo(
    () => new Set(listSourceQuotes(annotations, null).map(({ bookId }) => bookId)),
    [annotations],
  );
  const hasQuotes = useCallback((book: Book) => quotedBookIds.has(book.id), [quotedBookIds]);

  const setSource = (widgetQuoteSource: WidgetQuoteSource | null) =>
    commit(updateProfile({ widgetQuoteSource }));
  const describeCount = (counted: WidgetQuoteSource | null) =>
    t('source.count', { count: listSourceQuotes(annotations, counted).length });

  return (
    <>
      <Section title={t('source.title')}>
        <Column gap="sm" role="radiogroup">
          <OptionCard
            icon={Quote}
            label={t('source.all')}
            description={describeCount(null)}
            isSelected={source === null}
            onPress={() => setSource(null)}
          />
          <OptionCard
            icon={Heart}
            label={t('source.favorites')}
            description={describeCount({ kind: 'favorites' })}
            isSelected={source?.kind === 'favorites'}
            onPress={() => setSource({ kind: 'favorites' })}
          />
          <OptionCard
            icon={BookOpen}
            label={t('source.book')}
            description={
              sourceBook
                ? t('source.bookCount', { title: sourceBook.title, quotes: describeCount(source) })
                : t('source.bookHint')
            }
            isSelected={sourceBook !== undefined}
            onPress={bookSheet.open}
          />
        </Column>
      </Section>
      <Section title={t('rotation.title')}>
        <SegmentedControl
          options={ROTATIONS.map((value) => ({ value, label: t(`rotation.every${value}`) }))}
          value={rotationMinutes}
          onChange={(widgetRotationMinutes) => commit(updateProfile({ widgetRotationMinutes }))}
        />
      </Section>
      <BookPickerSheet
        {...bookSheet.control}
        filter={hasQuotes}
        onPick={(book) => setSource({ kind: 'book', bookId: book.id })}
      />
    </>
  );
}
