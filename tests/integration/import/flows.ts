import { screen } from '@testing-library/react-native';

import type { Book } from '@/domain/records';

import { press, type renderApp } from '../../support/renderApp';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function chooseFile(
  app: App,
  content: string | Uint8Array,
  buttonName = 'Choose file',
) {
  app.services.filePicker.queueFile('export.csv', content);
  await press(buttonName);
}

export function listBooks(app: App): Book[] {
  return [...app.getData().books.values()];
}

export async function submitImport() {
  await press(/^Import [\d,]+ (book|clipping)s?$/);
  await screen.findByText(/ added$/);
}

export async function undoImport() {
  await press('Undo import');
  await screen.findByText('Undo this import?');
  await press('Undo import');
  await screen.findByText(/^Import undone/);
}
