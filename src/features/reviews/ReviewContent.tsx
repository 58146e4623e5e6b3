import type { ReactNode } from 'react';

import { Column, RatingStars, Row } from '@/components';

import { ReviewBody } from './ReviewBody';

/** The stars and text of a review. */
export function ReviewContent(props: {
  review: { id: string; rating: number; body: string };
}): ReactNode {
  const { id, rating, body } = props.review;
  return (
    <Column gap="sm">
      <Row>
        <RatingStars rating={rating} size={16} />
      </Row>
      <ReviewBody key={id} body={body} />
    </Column>
  );
}
