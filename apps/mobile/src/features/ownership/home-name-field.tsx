import { useTranslation } from 'react-i18next';
import { useHome } from '../../data/index.ts';
import { TextField } from '../../ui/index.ts';

/** The field of `homeConfirmationSchema`. */
export function HomeNameField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="homeName"
      label={t('homes.name')}
      hint={t('ownership.typeName', { name: useHome().name })}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
