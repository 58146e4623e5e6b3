/** Fakes of the camera, the microphone, the speaker and the share extension. */
import type {
  AudioPlayer,
  AudioRecorder,
  ImagePicker,
  IncomingShare,
  PickedImage,
  PlaybackListener,
  RecordingProgress,
} from '@/platform/capture';

export interface FakeImagePicker extends ImagePicker {
  /** Makes the next photo or gallery pick return this image. */
  queueImage(image?: Partial<PickedImage>): void;
}

const cancelPick = async () => null;

/** `unqueued` answers when no image is queued; by default the user cancels. */
export function createFakeImagePicker(
  unqueued: ImagePicker = { takePhoto: cancelPick, pickFromGallery: cancelPick },
): FakeImagePicker {
  const queue: PickedImage[] = [];
  return {
    queueImage: (image) =>
      void queue.push({ uri: 'file:///photo.jpg', byteCount: 1, pixelCount: 1, ...image }),
    takePhoto: async () => queue.shift() ?? unqueued.takePhoto(),
    pickFromGallery: async () => queue.shift() ?? unqueued.pickFromGallery(),
  };
}

export interface FakeAudioRecorder extends AudioRecorder {
  /** Null while nothing is being recorded. A test calls it to advance the recording. */
  reportProgress: ((progress: RecordingProgress) => void) | null;
}

export function createFakeAudioRecorder(): FakeAudioRecorder {
  const recorder: FakeAudioRecorder = {
    reportProgress: null,
    start: async (onProgress) => void (recorder.reportProgress = onProgress),
    async stop() {
      recorder.reportProgress = null;
      return 'file:///recording.m4a';
    },
  };
  return recorder;
}

export interface FakeAudioPlayer extends AudioPlayer {
  /** Null while nothing is playing. */
  playback: { uri: string; positionMs: number; listener: PlaybackListener } | null;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    playback: null,
    play: async (uri, positionMs, listener) =>
      void (player.playback = { uri, positionMs, listener }),
    stop: async () => void (player.playback = null),
  };
  return player;
}

export interface FakeIncomingShare extends IncomingShare {
  /** Queues a text as the iOS share extension does. */
  queueText(text: string): void;
}

export function createFakeIncomingShare(): FakeIncomingShare {
  const texts: string[] = [];
  return {
    queueText: (text) => void texts.push(text),
    takeSharedTexts: async () => texts.splice(0),
  };
}
