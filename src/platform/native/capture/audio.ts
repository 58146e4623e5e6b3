import BlobUtil from 'react-native-blob-util';
import Sound, { type AudioSet } from 'react-native-nitro-sound';

import type { AudioPlayer, AudioRecorder } from '@/platform/capture';

/** Mono AAC in MPEG-4, the library's default format on both platforms: 30 minutes take 14 MB. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
/** The library meters in decibels below full scale. Quieter input counts as silence. */
const SILENCE_DECIBELS = -55;

export const audioRecorder: AudioRecorder = {
  async start(onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    Sound.addRecordBackListener(({ currentPosition, currentMetering = SILENCE_DECIBELS }) =>
      onProgress({
        durationMs: Math.round(currentPosition),
        level: Math.min(1, Math.max(0, 1 - currentMetering / SILENCE_DECIBELS)),
      }),
    );
    const isMeteringEnabled = true;
    const path = `${BlobUtil.fs.dirs.CacheDir}/recording.m4a`;
    await Sound.startRecorder(path, AUDIO_SETTINGS, isMeteringEnabled);
  },
  stop() {
    Sound.removeRecordBackListener();
    return Sound.stopRecorder();
  },
};

let lastPlayerCommand: Promise<unknown> = Promise.resolve();

/** The library runs player commands concurrently, so a stop could overtake the next start. */
function enqueuePlayerCommand(command: () => Promise<void>): Promise<void> {
  const result = lastPlayerCommand.then(command);
  lastPlayerCommand = result.catch(() => undefined);
  return result;
}

export const audioPlayer: AudioPlayer = {
  play: (uri, positionMs, listener) =>
    enqueuePlayerCommand(async () => {
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      Sound.addPlaybackEndListener(() => listener.onEnd());
      await Sound.startPlayer(uri);
      if (positionMs > 0) {
        await Sound.seekToPlayer(positionMs);
      }
      Sound.addPlayBackListener(({ currentPosition }) => listener.onProgress(currentPosition));
    }),
  stop: () =>
    enqueuePlayerCommand(async () => {
      Sound.removePlayBackListener();
      Sound.removePlaybackEndListener();
      await Sound.stopPlayer();
    }),
};
