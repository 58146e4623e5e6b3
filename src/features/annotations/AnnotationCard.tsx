import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import {
  Badge,
  Card,
  Column,
  IconButton,
  Row,
  Text,
  Touchable,
  useIsLargeText,
} from '@/components';
import { setFavorite } from '@/domain/annotations/favorites';
import { getLocalDate } from '@/domain/dates';
import type { Annotation, Book } from '@/domain/records';
import { BookCover } from '@/features/common/BookCover';
import { useCommit } from '@/features/common/useCommit';
import { formatDuration } from '@/features/media/formatDuration';
import { useMediaUri } from '@/features/media/useMediaUri';
import { useFormat } from '@/i18n/format';
import { useToday } from '@/runtime/hooks';
import { createStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { TYPE_APPEARANCES } from './appearance';
import { FavoriteButton } from './FavoriteButton';
import { getExcerpt } from './getExcerpt';
import { usePositionLabel } from './usePositionLabel';

function Thumbnail({ mediaId, isWide }: { mediaId: string; isWide: boolean }): ReactNode {
  const { t } = useTranslation('annotations');
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = useMediaUri(mediaId);
  return (
    <View role="img" aria-label={t('photo')} style={[styles.thumbnail, isWide && styles.wide]}>
      <ImageIcon size={20} color={colors.textMuted} />
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

interface AnnotationCardProps {
  annotation: Annotation;
  /** Named on the card when given. */
  book?: Book;
  onOpenMenu(annotation: Annotation): void;
}

export function AnnotationCard({ annotation, book, onOpenMenu }: AnnotationCardProps): ReactNode {
  const { id, type, text, imageMediaId, audioMediaId, audioDurationMs, createdAt } = annotation;
  const { t } = useTranslation(['annotations', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const commit = useCommit();
  const isPhotoWide = useIsLargeText() || text === '';
  const Stack = isPhotoWide ? Column : Row;
  const date = useFormat().formatRelativeDate(getLocalDate(new Date(createdAt)), useToday());
  const details = [usePositionLabel()(annotation), date].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      <Row>
        <Row fill wrap gap="sm">
          <Badge label={t(`types.${type}`)} {...TYPE_APPEARANCES[type]} />
          {audioMediaId ? <Badge icon={Mic} label={formatDuration(audioDurationMs ?? 0)} /> : null}
        </Row>
        <Row style={styles.buttons}>
          <FavoriteButton
            isFavorite={annotation.isFavorite}
            onChange={(isFavorite) => commit(setFavorite(id, isFavorite))}
          />
          <IconButton
            variant="quiet"
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => onOpenMenu(annotation)}
          />
        </Row>
      </Row>
      <Touchable
        onPress={() => navigation.navigate('AnnotationEditor', { annotationId: id })}
        style={styles.body}
      >
        <Stack gap="md" align={isPhotoWide ? 'stretch' : 'flex-start'}>
          {text !== '' && (
            <Column fill={!isPhotoWide}>
              <Text variant={type === 'quote' ? 'quote' : 'body'} numberOfLines={6}>
                {getExcerpt(text)}
              </Text>
            </Column>
          )}
          {imageMediaId ? <Thumbnail mediaId={imageMediaId} isWide={isPhotoWide} /> : null}
          {text === '' && !imageMediaId && <Text color="textMuted">{t('recording')}</Text>}
        </Stack>
        <Row gap="sm">
          {book && <BookCover book={book} width={24} />}
          <Column fill>
            {book && (
              <Text variant="label" numberOfLines={1}>
                {book.title}
              </Text>
            )}
            <Text variant="small" color="textMuted">
              {details}
            </Text>
          </Column>
        </Row>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingTop: spacing.xs, gap: 0 },
  buttons: { marginRight: -spacing.md },
  body: { minHeight: sizes.touchTarget, gap: spacing.md },
  thumbnail: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  wide: { width: '100%', height: 140 },
}));
