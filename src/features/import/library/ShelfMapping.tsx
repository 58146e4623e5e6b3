import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, OptionSheet, Section } from '@/components';
import type { ShelfStatuses, UnknownShelf } from '@/domain/import/buildPreview';
import type { DisplayStatus } from '@/domain/library/status';
import { useSheet } from '@/features/common/useSheet';

const STATUSES: DisplayStatus[] = ['want', 'reading', 'paused', 'finished', 'abandoned'];
const INITIAL_SHELF_COUNT = 4;
const SHELF_PAGE_SIZE = 20;

interface ShelfMappingProps {
  /** Not empty. */
  shelves: UnknownShelf[];
  statuses: ShelfStatuses;
  onChange(statuses: ShelfStatuses): unknown;
}

/** Null for a shelf with both dated and undated books, each of which keeps its own default. */
function getDefaultStatus({ rowCount, datedRowCount }: UnknownShelf): DisplayStatus | null {
  return datedRowCount === 0 ? 'want' : datedRowCount === rowCount ? 'finished' : null;
}

export function ShelfMapping({ shelves, statuses, onChange }: ShelfMappingProps): ReactNode {
  const { t } = useTranslation('import');
  const sheet = useSheet();
  const [editedShelf, setEditedShelf] = useState(shelves[0]!);
  const [visibleCount, setVisibleCount] = useState(INITIAL_SHELF_COUNT);

  const getStatus = (shelf: UnknownShelf) => statuses.get(shelf.name) ?? getDefaultStatus(shelf);
  const getLabel = (status: DisplayStatus | null) =>
    status ? t(`statuses.${status}`) : t('shelves.byDate');
  const choices = getDefaultStatus(editedShelf) === null ? [null, ...STATUSES] : STATUSES;
  const showMore = {
    label: t('shelves.showMore'),
    onPress: () => setVisibleCount(visibleCount + SHELF_PAGE_SIZE),
  };

  function setStatus(status: DisplayStatus | null): void {
    const others = [...statuses].filter(([name]) => name !== editedShelf.name);
    onChange(new Map(status ? [...others, [editedShelf.name, status]] : others));
  }

  return (
    <>
      <Section
        title={t('shelves.title')}
        action={shelves.length > visibleCount ? showMore : undefined}
      >
        <ListGroup>
          {shelves.slice(0, visibleCount).map((shelf) => (
            <ListRow
              key={shelf.name}
              title={shelf.name || t('shelves.none')}
              subtitle={t('books', { count: shelf.rowCount })}
              value={getLabel(getStatus(shelf))}
              onPress={() => {
                setEditedShelf(shelf);
                sheet.open();
              }}
            />
          ))}
        </ListGroup>
      </Section>
      <OptionSheet
        {...sheet.control}
        title={
          editedShelf.name
            ? t('shelves.question', { name: editedShelf.name })
            : t('shelves.emptyQuestion')
        }
        options={choices.map((status) => ({
          value: status,
          label: getLabel(status),
          description: status ? undefined : t('shelves.byDateHint'),
        }))}
        value={getStatus(editedShelf)}
        onChange={setStatus}
      />
    </>
  );
}
