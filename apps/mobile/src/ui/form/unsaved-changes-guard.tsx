import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useConfirm, type ConfirmOptions } from '../confirm.tsx';

export function getDiscardOptions(t: TFunction): ConfirmOptions {
  return {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  };
}

/** Inside a `Form`, asks before the screen closes with edits. `onSubmit` can navigate freely. */
export function UnsavedChangesGuard({ disabled = false }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { dirty, isSubmitting } = useFormikContext();

  usePreventRemove(dirty && !isSubmitting && !disabled, ({ data }) => {
    void confirm(getDiscardOptions(t)).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  return null;
}
