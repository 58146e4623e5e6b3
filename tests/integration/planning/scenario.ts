import { getLocalInstant } from '@/domain/dates';
import { getBookRecords } from '@/domain/planning/replan';
import type { Book } from '@/domain/records';

import { createFakeClock } from '../../../dev/fakes/clock';
import { LibrarySimulator } from '../../../dev/LibrarySimulator';
import { TODAY } from '../../support/records';
import { renderApp } from '../../support/renderApp';

/** A library with one book. Prepare it through `library`, then open the app on its last day. */
export function createScenario(fields: Partial<Book> = {}) {
  const library = new LibrarySimulator(TODAY);
  const bookId = library.addBook(fields);
  let app: Awaited<ReturnType<typeof renderApp>>;

  async function openPath(path: string) {
    const clock = createFakeClock(getLocalInstant(library.today, '09:00'));
    app = await renderApp({ changes: library.changes, path, services: { clock } });
    return app;
  }

  const getRecords = (id = bookId) => getBookRecords(app.getData(), id)!;
  return {
    library,
    bookId,
    open: (subpath = '') => openPath(`books/${bookId}${subpath}`),
    openHome: () => openPath('home'),
    getRecords,
    getCurrent: () => getRecords().book.progress.current,
    getSchedule: (id = bookId) => getRecords(id).plan?.schedule,
  };
}
