import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, IconButton, Row, useContentLayout, useToast } from '@/components';
import { PermissionNotice } from '@/features/common/PermissionNotice';
import { useSheet } from '@/features/common/useSheet';
import { ImageSourceSheet } from '@/features/media/ImageSourceSheet';
import { RecordingPlayer } from '@/features/media/RecordingPlayer';
import { RejectedUploadNotice } from '@/features/media/RejectedUploadNotice';
import type { Recorder } from '@/features/media/useRecorder';
import { ZoomablePhoto } from '@/features/media/ZoomablePhoto';

import { type AnnotationForm, setField } from './useAnnotationForm';

/** Leaves room for the text field and the keyboard below the photo. */
const PHOTO_HEIGHT_RATIO = 0.24;

interface AttachmentFieldsProps {
  form: AnnotationForm;
  recorder: Recorder;
  /** The text field. Attachments show above it, and the buttons that add them below. */
  children: ReactNode;
}

export function AttachmentFields({ form, recorder, children }: AttachmentFieldsProps): ReactNode {
  const { t } = useTranslation('annotations');
  const showToast = useToast();
  const { contentWidth } = useContentLayout();
  const { height } = useWindowDimensions();
  const imageSheet = useSheet();
  const [imageMediaId, recording] = useWatch({
    control: form.control,
    name: ['imageMediaId', 'recording'],
  });
  const isRecording = recorder.isActive;
  const canRecord = !recording && !isRecording;

  function removeRecording(): void {
    setField(form, 'recording', null);
    showToast({
      message: t('editor.recordingRemoved'),
      onUndo: () => setField(form, 'recording', recording),
    });
  }

  return (
    <>
      {imageMediaId ? (
        <>
          <ZoomablePhoto
            key={imageMediaId}
            mediaId={imageMediaId}
            width={contentWidth}
            height={Math.round(height * PHOTO_HEIGHT_RATIO)}
            action={
              <IconButton icon={Camera} label={t('editor.changePhoto')} onPress={imageSheet.open} />
            }
          />
          <RejectedUploadNotice mediaId={imageMediaId} />
        </>
      ) : null}
      {recording && !isRecording && (
        <RecordingPlayer
          key={recording.mediaId}
          recording={recording}
          trailing={
            <IconButton
              variant="quiet"
              icon={Trash}
              label={t('editor.removeRecording')}
              onPress={removeRecording}
            />
          }
        />
      )}
      {children}
      {(!imageMediaId || canRecord) && (
        <Row wrap gap="sm">
          {!imageMediaId && (
            <Button
              variant="secondary"
              icon={Camera}
              label={t('editor.addPhoto')}
              onPress={imageSheet.open}
              style={styles.button}
            />
          )}
          {canRecord && (
            <Button
              variant="secondary"
              icon={Mic}
              label={t('editor.record')}
              isPending={recorder.phase === 'starting'}
              onPress={recorder.start}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {recorder.phase === 'denied' && <PermissionNotice permission="microphone" />}
      <ImageSourceSheet
        {...imageSheet.control}
        purpose="annotation"
        onPick={(mediaId) => setField(form, 'imageMediaId', mediaId)}
        onRemove={imageMediaId ? () => setField(form, 'imageMediaId', null) : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
