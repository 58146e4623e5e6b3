import { useState } from 'react';

type FreezeDuring = (save: () => Promise<boolean>) => Promise<boolean>;

/**
 * Follows `value` until a save starts, and for good once it succeeds. A closing sheet thus keeps
 * showing what was confirmed, and a second press cannot save again.
 */
export function useFreezable<Value>(value: Value): [Value, FreezeDuring] {
  const [frozen, setFrozen] = useState<{ value: Value } | null>(null);

  async function freezeDuring(save: () => Promise<boolean>): Promise<boolean> {
    if (frozen) {
      return false;
    }
    setFrozen({ value });
    const isSaved = await save();
    if (!isSaved) {
      setFrozen(null);
    }
    return isSaved;
  }

  return [frozen ? frozen.value : value, freezeDuring];
}
