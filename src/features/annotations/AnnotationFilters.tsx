import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Column, SearchField } from '@/components';
import { ANNOTATION_TYPES } from '@/domain/annotations/draft';
import type { AnnotationFilter } from '@/domain/annotations/search';
import type { Book } from '@/domain/records';
import { BookPickerSheet } from '@/features/common/BookPickerSheet';
import { useSheet } from '@/features/common/useSheet';
import { useBook, useLibrary } from '@/runtime/hooks';

interface AnnotationFiltersProps {
  filter: AnnotationFilter;
  onChange(filter: AnnotationFilter): void;
}

export function AnnotationFilters({ filter, onChange }: AnnotationFiltersProps): ReactNode {
  const { t } = useTranslation('annotations');
  const bookSheet = useSheet();
  const book = useBook(filter.bookId ?? '');
  const annotations = useLibrary((data) => data.annotations);
  const hasAnnotations = useMemo(() => {
    const bookIds = new Set([...annotations.values()].map(({ bookId }) => bookId));
    return ({ id }: Book) => bookIds.has(id);
  }, [annotations]);
  const updateFilter = (fields: Partial<AnnotationFilter>) => onChange({ ...filter, ...fields });

  return (
    <Column gap="xs">
      <SearchField
        label={t('list.search')}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
      />
      <ChipRow>
        <Chip
          icon={book ? X : BookOpen}
          label={book?.title ?? t('list.anyBook')}
          isSelected={book !== undefined}
          onPress={book ? () => updateFilter({ bookId: null }) : bookSheet.open}
        />
        <Chip
          icon={Heart}
          label={t('list.favorites')}
          isSelected={filter.isFavoriteOnly}
          onPress={() => updateFilter({ isFavoriteOnly: !filter.isFavoriteOnly })}
        />
        {ANNOTATION_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`typeFilters.${type}`)}
            isSelected={filter.type === type}
            onPress={() => updateFilter({ type: filter.type === type ? null : type })}
          />
        ))}
      </ChipRow>
      <BookPickerSheet
        {...bookSheet.control}
        filter={hasAnnotations}
        onPick={({ id }) => updateFilter({ bookId: id })}
      />
    </Column>
  );
}
