import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/apiError';
import { putRecord } from '@/domain/changes';
import type { Annotation } from '@/domain/records';

import { createFakeAudioPlayer, createFakeAudioRecorder } from '../../../dev/fakes/capture/devices';
import { createRouter } from '../../../dev/fakes/router';
import { buildAnnotation, buildBook } from '../../support/records';
import { press, renderApp, type } from '../../support/renderApp';

const book = buildBook();

async function openEditor(fields?: Partial<Annotation>) {
  const annotation = fields && buildAnnotation(book, fields);
  const audioRecorder = createFakeAudioRecorder();
  const audioPlayer = createFakeAudioPlayer();
  const router = createRouter();
  const app = await renderApp({
    router,
    services: { audioRecorder, audioPlayer },
    changes: [
      putRecord('book', book),
      ...(annotation ? [putRecord('annotation', annotation)] : []),
    ],
    path: `annotations/editor?${annotation ? `annotationId=${annotation.id}` : `bookId=${book.id}`}`,
  });
  return {
    ...app,
    router,
    audioRecorder,
    audioPlayer,
    async recordUntil(durationMs: number) {
      await press('Record');
      await act(async () => audioRecorder.reportProgress!({ durationMs, level: 0.5 }));
    },
    async takePhoto() {
      await press('Add photo');
      await press('Take a photo');
    },
    async saveAnnotation() {
      await press('Save');
      await screen.findByText('Quote saved');
      return [...app.getData().annotations.values()][0]!;
    },
  };
}

describe('a photo', () => {
  test('is enough for an annotation', async () => {
    const editor = await openEditor();
    editor.services.imagePicker.queueImage();

    await editor.takePhoto();
    await screen.findByRole('button', { name: 'Zoom in' });

    expect(await editor.saveAnnotation()).toMatchObject({
      source: 'camera',
      imageMediaId: expect.any(String),
    });
  });

  test.each([{ byteCount: 16 * 2 ** 20 }, { pixelCount: 51e6 }])(
    'of %j is refused with the limits',
    async (image) => {
      const editor = await openEditor();
      editor.services.imagePicker.queueImage(image);

      await editor.takePhoto();

      expect(await screen.findByText(/up to 15 MB and 50 megapixels/)).toBeOnTheScreen();
    },
  );

  test('from another device appears on reconnect', async () => {
    const editor = await openEditor({ imageMediaId: 'remote' });
    await screen.findByText(/will appear once it has reached this phone/);

    editor.router.on('get', '/api/v1/uploads/{id}', () => ({ content: 'photo' }));
    await act(async () => editor.services.connectivity.setOnline(true));

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('that the server refuses is marked in the editor', async () => {
    const editor = await openEditor();
    editor.router.on('put', '/api/v1/uploads/{id}', () => {
      throw new ApiError('invalid_file', 'Not an image.', 400);
    });
    editor.services.imagePicker.queueImage();
    await editor.takePhoto();
    await screen.findByRole('button', { name: 'Zoom in' });
    const { id } = await editor.saveAnnotation();

    await editor.openLink(`annotations/editor?annotationId=${id}`);

    expect(await screen.findByText(/couldn’t be backed up/)).toBeOnTheScreen();
  });
});

describe('a denied permission', () => {
  test('for the camera offers the settings', async () => {
    const editor = await openEditor();
    editor.services.permissions.statuses.camera = 'denied';

    await editor.takePhoto();
    await screen.findByText('Camera access is off');
    await press('Open settings');

    expect(editor.services.permissions.openSettingsCount).toBe(1);
  });

  test('for the microphone is explained, and typing still works', async () => {
    const editor = await openEditor();
    editor.services.permissions.statuses.microphone = 'denied';

    await press('Record');
    await screen.findByText('Microphone access is off');
    await type('Text', 'Typed instead');

    expect(await editor.saveAnnotation()).toMatchObject({ source: 'typed', text: 'Typed instead' });
  });
});

describe('a recording', () => {
  test('shows its timer', async () => {
    const editor = await openEditor();

    await editor.recordUntil(65_000);

    expect(screen.getByText('1:05')).toBeOnTheScreen();
  });

  test('is saved with its transcript', async () => {
    const editor = await openEditor();
    await editor.recordUntil(4_200);

    await press('Stop recording');
    await type('Transcript', 'What I said');

    expect(await editor.saveAnnotation()).toMatchObject({
      source: 'voice',
      text: 'What I said',
      audioDurationMs: 4_200,
    });
  });

  test('that is still running is included in a save', async () => {
    const editor = await openEditor();
    await editor.recordUntil(4_200);

    expect(await editor.saveAnnotation()).toMatchObject({ audioDurationMs: 4_200 });
  });

  test('stops at 30 minutes and is kept', async () => {
    const editor = await openEditor();

    await editor.recordUntil(30 * 60_000 + 80);

    expect(await screen.findByText('0:00 / 30:00')).toBeOnTheScreen();
  });

  test('stops and enters the draft when the app leaves the foreground', async () => {
    const editor = await openEditor();
    await editor.recordUntil(7_000);

    await act(async () => editor.services.lifecycle.setForeground(false));
    await (await editor.restart()).openLink('annotations/editor');

    expect(await screen.findByText('0:00 / 0:07')).toBeOnTheScreen();
  });

  test('stops and is kept when another screen opens', async () => {
    const editor = await openEditor();
    await editor.recordUntil(7_000);

    await editor.openLink('annotations');
    await press('Back');

    expect(await screen.findByText('0:00 / 0:07')).toBeOnTheScreen();
  });

  test('releases the microphone when the editor is discarded', async () => {
    const editor = await openEditor();
    await editor.recordUntil(7_000);

    await press('Back');
    await press('Discard');

    await waitFor(() => expect(editor.audioRecorder.reportProgress).toBeNull());
  });

  test('comes back with undo after its removal', async () => {
    await openEditor({ audioMediaId: 'remote', audioDurationMs: 9_000 });

    await press('Remove recording');
    await press('Undo');

    expect(await screen.findByText('0:00 / 0:09')).toBeOnTheScreen();
  });
});

describe('playback', () => {
  async function playUntil(positionMs: number) {
    const editor = await openEditor();
    await editor.recordUntil(20_000);
    await press('Stop recording');
    await screen.findByRole('button', { name: 'Play recording', busy: false });
    await press('Play recording');
    await act(async () => editor.audioPlayer.playback!.listener.onProgress(positionMs));
    return editor;
  }

  test('resumes where it was paused', async () => {
    const { audioPlayer } = await playUntil(8_000);

    await press('Pause recording');
    await press('Play recording');

    expect(audioPlayer.playback?.positionMs).toBe(8_000);
  });

  test('rewinds five seconds', async () => {
    const { audioPlayer } = await playUntil(8_000);

    await press('Back 5 seconds');

    expect(audioPlayer.playback?.positionMs).toBe(3_000);
  });

  test('stops when another screen opens', async () => {
    const editor = await playUntil(8_000);

    await editor.openLink('annotations');

    expect(editor.audioPlayer.playback).toBeNull();
  });
});
