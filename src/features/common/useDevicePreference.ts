import { useEffect, useState } from 'react';

import { useAccount } from '@/runtime/hooks';

/**
 * A choice that stays on this device, such as a sort order. It defaults to the first of
 * `choices`. A failed read or write costs only the choice, so it is not reported.
 */
export function useDevicePreference<Choice extends string>(
  name: string,
  choices: readonly [Choice, ...Choice[]],
): [Choice, (choice: Choice) => void] {
  const { storage } = useAccount();
  const key = `preference:${name}`;
  const [value, setValue] = useState<string | null>(null);

  useEffect(() => {
    storage.getMany([key]).then(
      (stored) => setValue((chosen) => chosen ?? stored[key] ?? null),
      () => undefined,
    );
  }, [storage, key]);

  function choose(choice: Choice): void {
    setValue(choice);
    storage.setMany({ [key]: choice }).catch(() => undefined);
  }

  return [choices.find((choice) => choice === value) ?? choices[0], choose];
}
