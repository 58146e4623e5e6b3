import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, useContentLayout } from '@/components';
import type { Annotation, Book } from '@/domain/records';
import { getExcerpt } from '@/features/annotations/getExcerpt';
import { createStyles, radii } from '@/theme';

import { CARD_SIZES, type CardDesign } from './cardDesign';
import { TEMPLATES } from './templates';

/** About the height of the header, the controls and the footer around the preview. */
const RESERVED_HEIGHT = 410;
const MIN_PREVIEW_HEIGHT = 260;

interface CardPreviewProps {
  annotation: Annotation;
  book: Book;
  design: CardDesign;
  /** Receives the full-size card, without the preview's scale and rounded corners. */
  cardRef: Ref<View>;
}

/** The text is fitted once per mount, so give each text, template and format its own `key`. */
export function CardPreview({ annotation, book, design, cardRef }: CardPreviewProps): ReactNode {
  const { type, text, page } = annotation;
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const { contentWidth } = useContentLayout();
  const maxHeight = Math.max(MIN_PREVIEW_HEIGHT, useWindowDimensions().height - RESERVED_HEIGHT);
  const [isTruncated, setTruncated] = useState(false);

  const { Layout, getColors } = TEMPLATES[design.templateName];
  const colors = getColors(design.scheme, book);
  const size = CARD_SIZES[design.format];
  const scale = Math.min(contentWidth / size.width, maxHeight / size.height);

  return (
    <>
      <View style={[styles.container, { height: maxHeight }]}>
        <View
          accessible
          role="img"
          aria-label={t('preview', { text: getExcerpt(text) })}
          style={[styles.frame, { width: size.width * scale, height: size.height * scale }]}
        >
          <View style={[styles.scaler, size, { transform: [{ scale }] }]}>
            <View
              ref={cardRef}
              collapsable={false}
              style={[styles.card, size, { backgroundColor: colors.background }]}
            >
              <Layout
                text={text}
                book={book}
                pageLabel={page === null ? null : t('page', { page })}
                caption={type === 'quote' ? null : t(`captions.${type}`)}
                colors={colors}
                isStory={design.format === 'story'}
                onTruncate={() => setTruncated(true)}
              />
            </View>
          </View>
        </View>
      </View>
      {isTruncated && <Banner tone="warning" message={t(`truncated.${design.format}`)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.field, boxShadow: `0 0 0 1px ${colors.border}` },
  scaler: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  card: { overflow: 'hidden' },
}));
