import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { BackHeader, Button, IconButton, Screen, ScrollContent, useToast } from '@/components';
import type { Annotation, Book } from '@/domain/records';
import { useSheet } from '@/features/common/useSheet';
import { ShareCardSheet } from '@/features/sharing/ShareCardSheet';
import { useAccount, useServices } from '@/runtime/hooks';
import { useTheme } from '@/theme';

import { CARD_SIZES, type CardDesign, EXPORT_SCALE } from './cardDesign';
import { CardPreview } from './CardPreview';
import { DesignControls } from './DesignControls';

export function CardDesigner(props: { annotation: Annotation; book: Book }): ReactNode {
  const { annotation, book } = props;
  const { t } = useTranslation('cards');
  const { viewCapture, shareSheet } = useServices();
  const { media } = useAccount();
  const { scheme } = useTheme();
  const showToast = useToast();
  const linkSheet = useSheet();
  const cardRef = useRef<View>(null);
  const [isSharing, setSharing] = useState(false);
  const [design, setDesign] = useState<CardDesign>({
    templateName: 'cover',
    scheme,
    format: 'square',
  });

  async function captureCard(): Promise<string> {
    if (!cardRef.current) {
      throw new Error('The card is not mounted.');
    }
    const { width, height } = CARD_SIZES[design.format];
    const size = { width: width * EXPORT_SCALE, height: height * EXPORT_SCALE };
    return viewCapture.captureImage(cardRef.current, size);
  }

  async function shareImage(): Promise<void> {
    setSharing(true);
    try {
      await shareSheet.shareImage({ uri: await captureCard() });
    } catch {
      showToast({ message: t('failed'), isError: true });
    }
    setSharing(false);
  }

  return (
    <Screen
      header={
        <BackHeader
          title={t('title')}
          actions={<IconButton icon={Link} label={t('shareLink')} onPress={linkSheet.open} />}
        />
      }
      footer={
        <Button icon={Share} label={t('shareImage')} isPending={isSharing} onPress={shareImage} />
      }
    >
      <ScrollContent>
        <CardPreview
          key={`${design.templateName}:${design.format}:${annotation.text}`}
          annotation={annotation}
          book={book}
          design={design}
          cardRef={cardRef}
        />
        <DesignControls book={book} design={design} onChange={setDesign} />
      </ScrollContent>
      <ShareCardSheet
        {...linkSheet.control}
        annotationId={annotation.id}
        saveCardImage={async () => media.saveFile(await captureCard(), 'card')}
      />
    </Screen>
  );
}
