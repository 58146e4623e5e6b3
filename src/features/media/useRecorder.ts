import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import type { Recording } from '@/domain/annotations/draft';
import { MAX_RECORDING_MINUTES } from '@/domain/limits';
import type { RecordingProgress } from '@/platform/capture';
import { createEmitter, type Emitter } from '@/platform/emitter';
import { useAccount, useServices } from '@/runtime/hooks';

const MAX_DURATION_MS = MAX_RECORDING_MINUTES * 60_000;

export interface Recorder {
  phase: 'idle' | 'denied' | 'starting' | 'recording' | 'saving';
  /** True while recording or saving. */
  isActive: boolean;
  /** Reports several times a second, so only the timer subscribes to it. */
  subscribeToProgress: Emitter<RecordingProgress>['subscribe'];
  start(): Promise<void>;
  /** Resolves once `onRecord` has received the recording. Does nothing unless recording. */
  stop(): Promise<void>;
}

/** A recording also ends, and is kept, at the time limit and when its screen is out of view. */
export function useRecorder(onRecord: (recording: Recording) => void): Recorder {
  const { t } = useTranslation('media');
  const { audioRecorder, permissions, lifecycle } = useServices();
  const { media } = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const [phase, setPhase] = useState<Recorder['phase']>('idle');
  const [progress] = useState(() => createEmitter<RecordingProgress>());
  const active = useRef<{ durationMs: number } | null>(null);
  const saving = useRef(Promise.resolve());
  const isClosed = useRef(false);

  function showFailure(): void {
    showToast({ message: t('audio.recordFailed'), isError: true });
  }

  async function saveRecording(durationMs: number): Promise<void> {
    setPhase('saving');
    try {
      const mediaId = await media.saveFile(await audioRecorder.stop(), 'recording');
      onRecord({ mediaId, durationMs });
    } catch {
      showFailure();
    }
    setPhase('idle');
  }

  function stop(): Promise<void> {
    if (active.current) {
      saving.current = saveRecording(Math.min(active.current.durationMs, MAX_DURATION_MS));
      active.current = null;
    }
    return saving.current;
  }

  function handleProgress(current: RecordingProgress): void {
    if (!active.current) {
      return;
    }
    active.current = current;
    progress.emit(current);
    if (current.durationMs >= MAX_DURATION_MS) {
      showToast({ message: t('audio.limitReached', { minutes: MAX_RECORDING_MINUTES }) });
      void stop();
    }
  }

  async function start(): Promise<void> {
    setPhase('starting');
    try {
      if ((await permissions.request('microphone')) !== 'granted') {
        setPhase('denied');
        return;
      }
      await audioRecorder.start(handleProgress);
      active.current = { durationMs: 0 };
      // The screen may have closed while the recorder was starting.
      if (isClosed.current) {
        await discard();
      }
      setPhase('recording');
    } catch {
      showFailure();
      setPhase('idle');
    }
  }

  async function discard(): Promise<void> {
    if (active.current) {
      active.current = null;
      await audioRecorder.stop().catch(() => undefined);
    }
  }

  const stopOutOfView = useEffectEvent(stop);
  useEffect(() => navigation.addListener('blur', () => stopOutOfView()), [navigation]);
  useEffect(
    () => lifecycle.subscribe((isForeground) => isForeground || stopOutOfView()),
    [lifecycle],
  );

  const discardOnClose = useEffectEvent(discard);
  useEffect(() => {
    isClosed.current = false;
    return () => {
      isClosed.current = true;
      void discardOnClose();
    };
  }, []);

  const isActive = phase === 'recording' || phase === 'saving';
  return { phase, isActive, subscribeToProgress: progress.subscribe, start, stop };
}
