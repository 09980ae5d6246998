import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../data/index.ts';
import { Button, Column, Text, type ButtonProps } from '../../ui/index.ts';

/** Disabled while offline, with the reason above it. */
export function OnlineButton(props: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap="sm">
      {!isOnline && (
        <Text variant="caption" color="secondary" align="center">
          {t('imports.offline')}
        </Text>
      )}
      <Button {...props} disabled={!isOnline} />
    </Column>
  );
}
