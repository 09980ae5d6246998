import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/use-connection.ts';
import { Button } from './button.tsx';
import { useConfirm } from './confirm.tsx';

interface DeleteButtonProps {
  label: string;
  /** Of the item, for the question's title. */
  name: string;
  /** What the deletion entails. */
  message?: string;
  loading?: boolean;
  onConfirm(): void;
}

/** Asks before it deletes, and is disabled offline. */
export function DeleteButton({ label, name, message, loading, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();

  async function confirmDeletion() {
    const title = t('common.deleteTitle', { name });
    const confirmLabel = t('common.delete');
    if (await confirm({ title, message, confirmLabel, destructive: true })) onConfirm();
  }

  return (
    <Button
      variant="danger"
      label={label}
      disabled={!isOnline}
      loading={loading}
      onPress={() => void confirmDeletion()}
    />
  );
}
