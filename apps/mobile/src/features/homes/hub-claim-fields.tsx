import { useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { TextField } from '../../ui/index.ts';

const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ClaimCodeField(props: { hint?: string; ref?: Ref<TextInput> }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="claimCode"
      label={t('homes.claimCode')}
      submitsForm
      {...CODE_INPUT_PROPS}
      {...props}
    />
  );
}

/** The fields of `hubClaimSchema`. */
export function HubClaimFields() {
  const { t } = useTranslation();
  const claimCodeRef = useRef<TextInput>(null);
  return (
    <>
      <TextField
        name="hubSerial"
        label={t('homes.hubSerial')}
        nextFieldRef={claimCodeRef}
        {...CODE_INPUT_PROPS}
      />
      <ClaimCodeField ref={claimCodeRef} />
    </>
  );
}
