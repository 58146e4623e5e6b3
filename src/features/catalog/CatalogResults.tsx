import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconButton, ListGroup, Section } from '@/components';
import type { Book } from '@/domain/records';
import { BookRow } from '@/features/common/BookRow';
import { useAuthorsText } from '@/features/common/useAuthorsText';
import { useRatingText } from '@/features/reviews/useRatingText';
import { useFormat } from '@/i18n/format';

import { useAddCatalogBook } from './useAddCatalogBook';
import type { CatalogSearchResult } from './useCatalogSearch';
import { useCopyFinder } from './useCopyFinder';

function CatalogResultRow(props: { entry: CatalogSearchResult; copy?: Book }): ReactNode {
  const { entry, copy } = props;
  const { t } = useTranslation('catalog');
  const authors = useAuthorsText(entry);
  const format = useFormat();
  const { formatAverage } = useRatingText();
  const navigation = useNavigation();
  const addCatalogBook = useAddCatalogBook();
  const { title, pageCount, averageRating, reviewCount } = entry;
  const facts = [
    averageRating !== null &&
      t('add.rating', {
        rating: formatAverage(averageRating),
        reviewCount: format.formatNumber(reviewCount),
      }),
    copy ? t('add.inLibrary') : pageCount !== null && format.formatAmount(pageCount, 'pages'),
  ];
  const lines = [authors, facts.filter(Boolean).join(' · ')];

  return (
    <BookRow
      book={entry}
      subtitle={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('CatalogBook', { catalogBookId: entry.id })}
      trailing={
        copy ? (
          <IconButton
            icon={Check}
            label={t('add.openCopy', { title })}
            onPress={() => navigation.navigate('Book', { bookId: copy.id })}
          />
        ) : (
          <IconButton
            icon={Plus}
            variant="tonal"
            label={t('add.addBook', { title })}
            onPress={() => addCatalogBook(entry, { hasToast: true })}
          />
        )
      }
    />
  );
}

interface CatalogResultsProps {
  entries: CatalogSearchResult[];
  onEnterManually(): void;
}

export function CatalogResults({ entries, onEnterManually }: CatalogResultsProps): ReactNode {
  const { t } = useTranslation('catalog');
  const findCopy = useCopyFinder();

  if (entries.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t('add.noMatchTitle')} message={t('add.noMatchMessage')}>
        <Button label={t('add.noMatchAction')} onPress={onEnterManually} />
      </EmptyState>
    );
  }
  return (
    <Section title={t('add.results')}>
      <ListGroup>
        {entries.map((entry) => (
          <CatalogResultRow
            key={entry.id}
            entry={entry}
            copy={findCopy({ ...entry, catalogBookId: entry.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
