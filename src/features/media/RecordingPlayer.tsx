import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, ProgressBar, Row, Text, useToast } from '@/components';
import type { Recording } from '@/domain/annotations/draft';
import { useServices } from '@/runtime/hooks';
import { spacing } from '@/theme';

import { formatDuration } from './formatDuration';
import { RejectedUploadNotice } from './RejectedUploadNotice';
import { useMediaFile } from './useMediaUri';

const REWIND_SECONDS = 5;

interface RecordingPlayerProps {
  recording: Recording;
  /** A button at the end of the row. */
  trailing?: ReactNode;
}

/** Plays, pauses and rewinds, so that the reader can type a transcript along. */
export function RecordingPlayer({ recording, trailing }: RecordingPlayerProps): ReactNode {
  const { t } = useTranslation('media');
  const { audioPlayer } = useServices();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const file = useMediaFile(recording.mediaId, 'audio');
  const [positionMs, setPositionMs] = useState(0);
  // Null while paused. Each new object restarts the player.
  const [playback, setPlayback] = useState<{ startMs: number } | null>(null);

  if (playback && !isFocused) {
    setPlayback(null);
  }

  const handleFailure = useEffectEvent(() => {
    setPlayback(null);
    showToast({ message: t('audio.playFailed'), isError: true });
  });

  useEffect(() => {
    if (!playback || !file.uri) {
      return undefined;
    }
    let isCurrent = true;
    function handleEnd(): void {
      setPlayback(null);
      setPositionMs(0);
    }
    audioPlayer
      .play(file.uri, playback.startMs, { onProgress: setPositionMs, onEnd: handleEnd })
      .catch(() => isCurrent && handleFailure());
    return () => {
      isCurrent = false;
      audioPlayer.stop().catch(() => undefined);
    };
  }, [audioPlayer, file.uri, playback]);

  function rewind(): void {
    const startMs = Math.max(0, positionMs - REWIND_SECONDS * 1000);
    setPositionMs(startMs);
    setPlayback(playback && { startMs });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconButton
          variant="primary"
          icon={playback ? Pause : Play}
          label={t(playback ? 'audio.pause' : 'audio.play')}
          isPending={file.uri === null && !file.isUnavailable}
          disabled={file.uri === null}
          onPress={() => setPlayback(playback ? null : { startMs: positionMs })}
        />
        <Column fill gap="sm" style={styles.progress}>
          <ProgressBar
            label={t('audio.position')}
            fraction={positionMs / Math.max(1, recording.durationMs)}
          />
          <Text variant="gridSmall" color="textMuted" style={styles.time}>
            {`${formatDuration(positionMs)} / ${formatDuration(recording.durationMs)}`}
          </Text>
        </Column>
        <Row>
          <IconButton
            variant="quiet"
            icon={RotateCcw}
            label={t('audio.rewind', { seconds: REWIND_SECONDS })}
            onPress={rewind}
          />
          {trailing}
        </Row>
      </Row>
      {file.isUnavailable && (
        <Text variant="small" color="textMuted">
          {t('audio.unavailable')}
        </Text>
      )}
      <RejectedUploadNotice mediaId={recording.mediaId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.xs },
  progress: { paddingTop: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
});
