/**
 * A map by id that is cheap to copy. Copies share one append-only index and each has its own
 * array of values, and an array of 10,000 copies about 100 times faster than a `Map`.
 */
export class RecordMap<Value extends object> implements ReadonlyMap<string, Value> {
  constructor(
    private readonly indexById = new Map<string, number>(),
    /** Undefined at the index of an id that this copy does not hold. */
    private readonly slots: (Value | undefined)[] = [],
    public size = 0,
  ) {}

  static copy<Value extends object>(source: ReadonlyMap<string, Value>): RecordMap<Value> {
    if (source instanceof RecordMap) {
      return new RecordMap(source.indexById, source.slots.slice(), source.size);
    }
    const copy = new RecordMap<Value>();
    source.forEach((value, id) => copy.set(id, value));
    return copy;
  }

  get(id: string): Value | undefined {
    const index = this.indexById.get(id);
    return index === undefined ? undefined : this.slots[index];
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  set(id: string, value: Value): void {
    let index = this.indexById.get(id);
    if (index === undefined) {
      index = this.indexById.size;
      this.indexById.set(id, index);
    }
    this.size += this.slots[index] ? 0 : 1;
    this.slots[index] = value;
  }

  delete(id: string): void {
    const index = this.indexById.get(id);
    if (index !== undefined && this.slots[index]) {
      this.size -= 1;
      this.slots[index] = undefined;
    }
  }

  forEach(visit: (value: Value, id: string, map: ReadonlyMap<string, Value>) => void): void {
    this.indexById.forEach((index, id) => {
      const value = this.slots[index];
      if (value) {
        visit(value, id, this);
      }
    });
  }

  values(): MapIterator<Value> {
    return (this.slots.filter(Boolean) as Value[]).values();
  }

  keys(): MapIterator<string> {
    return [...this.indexById.keys()].filter((id) => this.has(id)).values();
  }

  entries(): MapIterator<[string, Value]> {
    const entries: [string, Value][] = [];
    this.forEach((value, id) => entries.push([id, value]));
    return entries.values();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }
}
