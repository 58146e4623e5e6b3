import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation extends Confirmation {
  answer: boolean | null;
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Asks a question in a sheet and resolves after it has closed. No other sheet may be open. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(
    (confirmation) =>
      new Promise((resolve) => setPending({ ...confirmation, answer: null, resolve })),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Sheet
          isOpen={pending.answer === null}
          title={pending.title}
          onClose={() => {
            setPending(null);
            pending.resolve(pending.answer === true);
          }}
        >
          <Text color="textMuted">{pending.message}</Text>
          <Column gap="sm">
            <Button
              variant={pending.isDestructive ? 'destructive' : 'primary'}
              label={pending.confirmLabel}
              onPress={() => setPending({ ...pending, answer: true })}
            />
            <Button
              variant="secondary"
              label={pending.cancelLabel ?? t('actions.cancel')}
              onPress={() => setPending({ ...pending, answer: false })}
            />
          </Column>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
