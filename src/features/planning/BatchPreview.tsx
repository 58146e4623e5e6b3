import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListGroup, SegmentedControl, Text } from '@/components';
import type { BatchStrategy } from '@/domain/planning/exclusions';
import { chooseReplanOption, type ReplanOption } from '@/domain/planning/replan';
import type { Book } from '@/domain/records';
import { BookRow } from '@/features/common/BookRow';

import { usePlanText } from './usePlanText';

const STRATEGIES = ['keepDate', 'keepPace'] as const;

export interface BookOptions {
  book: Book;
  options: ReplanOption[];
}

interface BatchPreviewProps {
  books: BookOptions[];
  strategy: BatchStrategy;
  onChange(strategy: BatchStrategy): void;
}

/** One choice between date and pace, with its outcome for each book. */
export function BatchPreview({ books, strategy, onChange }: BatchPreviewProps): ReactNode {
  const { t } = useTranslation('planning');
  const { formatSummary } = usePlanText();
  const canKeepDate = books.some(({ options }) =>
    options.some((option) => option.strategy === 'keepDate'),
  );

  return (
    <Column gap="md">
      {canKeepDate && (
        <Column gap="sm">
          <SegmentedControl
            options={STRATEGIES.map((value) => ({
              value,
              label: t(`batch.${value}`, { count: books.length }),
            }))}
            value={strategy}
            onChange={onChange}
          />
          <Text variant="small" color="textMuted" align="center">
            {t(`batch.${strategy}Hint`)}
          </Text>
        </Column>
      )}
      <ListGroup>
        {books.map(({ book, options }) => {
          const option = chooseReplanOption(options, strategy);
          const lines = [
            option ? formatSummary(option.schedule) : t('errors.tooLong'),
            option && option.strategy !== strategy && t('batch.dateMoved'),
          ];
          return <BookRow key={book.id} book={book} subtitle={lines.filter(Boolean).join('\n')} />;
        })}
      </ListGroup>
    </Column>
  );
}
