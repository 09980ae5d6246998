import { useTranslation } from 'react-i18next';
import { List, ListRow, Screen, Section, Text } from '../../ui/index.ts';
import { DownloadDataButton } from './download-data-button.tsx';

const RETENTION_GROUPS = [
  { period: 'untilDeleted', kinds: ['account', 'home', 'energy'] },
  { period: 'ninetyDays', kinds: ['activity', 'sessions'] },
  { period: 'sevenDays', kinds: ['invitations'] },
  { period: 'untilSignOut', kinds: ['cache'] },
] as const;

export function YourDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<DownloadDataButton />}>
      <Text color="secondary">{t('privacy.intro')}</Text>
      {RETENTION_GROUPS.map(({ period, kinds }) => (
        <Section key={period} title={t(`privacy.periods.${period}`)}>
          <List>
            {kinds.map((kind) => (
              <ListRow
                key={kind}
                title={t(`privacy.kinds.${kind}.title`)}
                subtitle={t(`privacy.kinds.${kind}.details`)}
              />
            ))}
          </List>
        </Section>
      ))}
    </Screen>
  );
}
