import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, IconButton, Row, Text } from '@/components';
import { MAX_RECORDING_MINUTES } from '@/domain/limits';
import { createStyles, radii } from '@/theme';

import { formatDuration } from './formatDuration';
import type { Recorder } from './useRecorder';

const BAR_COUNT = 48;
const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 36;

/** The timer and the recent input levels of a running recording. */
export function RecorderCard({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { subscribeToProgress } = recorder;
  const [durationMs, setDurationMs] = useState(0);
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  useEffect(
    () =>
      subscribeToProgress((progress) => {
        setDurationMs(progress.durationMs);
        setLevels((previous) => [...previous.slice(1), progress.level]);
      }),
    [subscribeToProgress],
  );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Column>
          <Text variant="caption" color="accent">
            {t('audio.recording')}
          </Text>
          <Text variant="title" style={styles.timer}>
            {formatDuration(durationMs)}
          </Text>
        </Column>
        <Row aria-hidden fill justify="flex-end" style={styles.bars}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[styles.bar, { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT) }]}
            />
          ))}
        </Row>
        <IconButton
          variant="primary"
          icon={Square}
          label={t('audio.stop')}
          isPending={recorder.phase === 'saving'}
          onPress={recorder.stop}
        />
      </Row>
      <Text variant="small" color="textMuted">
        {t('audio.limit', { minutes: MAX_RECORDING_MINUTES })}
      </Text>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 2, borderColor: colors.accent },
  timer: { fontVariant: ['tabular-nums'] },
  bars: { height: MAX_BAR_HEIGHT, gap: BAR_WIDTH, overflow: 'hidden' },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.accent },
}));
