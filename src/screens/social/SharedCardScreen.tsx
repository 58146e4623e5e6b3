import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  ListGroup,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '@/components';
import { BookRow } from '@/features/common/BookRow';
import { QueryError } from '@/features/common/QueryView';
import { AddToLibraryButton } from '@/features/sharing/AddToLibraryButton';
import { CardImage } from '@/features/sharing/CardImage';
import { NotSharedState } from '@/features/sharing/NotSharedState';
import { SeeReviewsRow } from '@/features/sharing/SeeReviewsRow';
import { useLinkUrl } from '@/features/sharing/useLinkUrl';
import { useSharedCard } from '@/features/sharing/useSharedItems';
import type { ScreenProps } from '@/screens/ScreenProps';
import { radii } from '@/theme';

export function SharedCardScreen({ route }: ScreenProps<'SharedCard'>): ReactNode {
  const { token } = route.params;
  const { t } = useTranslation('sharing');
  const url = useLinkUrl()('card', token);
  const query = useSharedCard(token);
  const card = query.isSuccess ? query.data : null;
  return (
    <Screen
      header={<BackHeader title={t('card.screenTitle')} />}
      footer={card && <AddToLibraryButton book={card.book} />}
    >
      <ScrollContent>
        {query.isPending && (
          <Skeleton>
            <SkeletonBlock height={420} radius={radii.card} />
            <SkeletonBlock height={76} radius={radii.card} />
          </Skeleton>
        )}
        {query.isError && <QueryError query={query} notFoundState={<NotSharedState />} />}
        {card && (
          <>
            <CardImage
              // The parameter keeps the phone's image cache from showing a replaced design.
              uri={`${url}/image?version=${card.imageMediaId}`}
              label={t('card.linkTitle', { title: card.book.title })}
            />
            <ListGroup>
              <BookRow book={card.book} />
            </ListGroup>
            <SeeReviewsRow book={card.book} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
