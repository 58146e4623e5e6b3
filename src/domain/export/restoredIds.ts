/**
 * The server refuses an id that another account owns or that was deleted, so a restored record
 * gets a new one. It keeps the last two groups of the old UUID, 62 random bits, as its lineage.
 * That identifies the record in a later restore, on any device and after any edit.
 */
const LINEAGE_OFFSET = 19;

export interface RestoredIds {
  /** True when the library has the record, or `getId` has already been called for it. */
  has(backupId: string): boolean;
  /** Returns the record's id in the library, which is a new one if the library lacks it. */
  getId(backupId: string): string;
}

export function getLineage(id: string): string {
  return id.slice(LINEAGE_OFFSET);
}

export function createRestoredIds(
  libraryIds: Iterable<string>,
  createId: () => string,
): RestoredIds {
  const idsByLineage = new Map(Array.from(libraryIds, (id) => [getLineage(id), id]));
  return {
    has: (backupId) => idsByLineage.has(getLineage(backupId)),
    getId(backupId) {
      const lineage = getLineage(backupId);
      const id = idsByLineage.get(lineage) ?? createId().slice(0, LINEAGE_OFFSET) + lineage;
      idsByLineage.set(lineage, id);
      return id;
    },
  };
}
