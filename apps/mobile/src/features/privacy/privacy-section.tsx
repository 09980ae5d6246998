import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { List, ListRow, Section } from '../../ui/index.ts';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('privacy.section')} footer={t('privacy.summary')}>
      <List>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          subtitle={t('privacy.rowHint')}
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          destructive
          icon={Trash}
          title={t('privacy.deleteAccount.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </List>
    </Section>
  );
}
