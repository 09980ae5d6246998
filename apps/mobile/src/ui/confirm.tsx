import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { Column } from './layout.tsx';
import { spacing } from './theme.ts';

export interface ConfirmOptions {
  title: string;
  message?: string;
  /** Names the action: "Delete", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface PendingConfirmation extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmDialog(props: ConfirmOptions & { onAnswer(isConfirmed: boolean): void }) {
  const { t } = useTranslation();
  const [pendingAnswer, setPendingAnswer] = useState<boolean>();

  // An answer may open or close another modal, which iOS cannot do until this one has faded out.
  const submitAnswer = Platform.OS === 'ios' ? setPendingAnswer : props.onAnswer;
  const cancel = () => submitAnswer(false);

  function reportPendingAnswer() {
    if (pendingAnswer === undefined) return;
    setPendingAnswer(undefined);
    props.onAnswer(pendingAnswer);
  }

  return (
    <Dialog
      title={props.title}
      message={props.message}
      visible={pendingAnswer === undefined}
      onClose={cancel}
      onDismiss={reportPendingAnswer}
    >
      <Column gap="sm" style={{ marginTop: spacing.sm }}>
        <Button
          label={props.confirmLabel}
          variant={props.destructive ? 'danger' : 'primary'}
          onPress={() => submitAnswer(true)}
        />
        <Button label={props.cancelLabel ?? t('common.cancel')} variant="plain" onPress={cancel} />
      </Column>
    </Dialog>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [pending, setPending] = useState<PendingConfirmation>();
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setPending({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean) {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && <ConfirmDialog {...pending} onAnswer={closeDialog} />}
    </ConfirmContext>
  );
}

/** Returns a function that asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm was called outside ConfirmProvider');
  return confirm;
}
