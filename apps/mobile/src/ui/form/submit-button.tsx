import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/use-connection.ts';
import { announceOnIos } from '../announce.ts';
import { Banner } from '../banner.tsx';
import { Button, type ButtonProps } from '../button.tsx';
import { Column } from '../layout.tsx';
import { Text } from '../text.tsx';
import { useFormField } from './field.tsx';
import { FORM_ERROR_KEY } from './form-errors.ts';

/** Submits the form, and says why it failed or cannot be sent. Its label defaults to "Save". */
export function SubmitButton({ label, disabled, ...props }: Partial<Omit<ButtonProps, 'onPress'>>) {
  const { t } = useTranslation();
  const { submitForm, submitCount, isSubmitting, isValid } = useFormikContext();
  const formError = useFormField(FORM_ERROR_KEY).error;
  const isOnline = useIsOnline();
  const hasFieldErrors = submitCount > 0 && !isValid && formError === undefined;
  const announcement = hasFieldErrors ? t('common.checkFields') : formError;

  useEffect(() => {
    if (announcement !== undefined && !isSubmitting) announceOnIos(announcement);
  }, [announcement, isSubmitting]);

  return (
    <Column gap="sm">
      {formError !== undefined && <Banner tone="danger" message={formError} />}
      {hasFieldErrors && (
        <Text variant="caption" color="danger" align="center">
          {t('common.checkFields')}
        </Text>
      )}
      {!isOnline && (
        <Text variant="caption" color="secondary" align="center">
          {t('common.offlineWrite')}
        </Text>
      )}
      <Button
        {...props}
        label={label ?? t('common.save')}
        disabled={disabled || !isOnline}
        loading={isSubmitting}
        onPress={() => void submitForm()}
      />
    </Column>
  );
}
