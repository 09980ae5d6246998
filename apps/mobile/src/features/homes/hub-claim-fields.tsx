import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui/index.ts';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ClaimCodeField({ hint }: { hint?: string }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="claimCode"
      label={t('homes.claimCode')}
      hint={hint}
      submitsForm
      {...CODE_INPUT_PROPS}
    />
  );
}

/** The fields of `hubClaimSchema`. */
export function HubClaimFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="hubSerial" label={t('homes.hubSerial')} {...CODE_INPUT_PROPS} />
      <ClaimCodeField />
    </>
  );
}
