import type { AudioPlayer, AudioRecorder } from '@/platform/capture';

const PROGRESS_INTERVAL_MS = 100;

/** Records a quiet tone as MPEG-4 audio, in place of a microphone. */
export function createBrowserAudioRecorder(): AudioRecorder {
  let finishRecording: (() => Promise<string>) | null = null;
  return {
    async start(onProgress) {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const oscillator = new OscillatorNode(context, { frequency: 330 });
      oscillator.connect(new GainNode(context, { gain: 0.1 })).connect(destination);
      oscillator.start();
      const recorder = new MediaRecorder(destination.stream, { mimeType: 'audio/mp4' });
      const content = new Promise<Blob>((resolve) =>
        recorder.addEventListener('dataavailable', (event) => resolve(event.data)),
      );
      recorder.start();
      const timer = setInterval(() => {
        const seconds = context.currentTime;
        const level = Math.abs(Math.sin(seconds * 3) * Math.cos(seconds * 11));
        onProgress({ durationMs: Math.round(seconds * 1000), level });
      }, PROGRESS_INTERVAL_MS);

      finishRecording = async () => {
        clearInterval(timer);
        recorder.stop();
        const uri = URL.createObjectURL(await content);
        await context.close();
        return uri;
      };
    },
    stop: () => finishRecording?.() ?? Promise.reject(new Error('No recording has started.')),
  };
}

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();
  return {
    async play(uri, positionMs, listener) {
      audio.src = uri;
      audio.currentTime = positionMs / 1000;
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    async stop() {
      audio.ontimeupdate = audio.onended = null;
      audio.pause();
    },
  };
}
