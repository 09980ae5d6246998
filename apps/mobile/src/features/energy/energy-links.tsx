import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { List, ListRow, Section } from '../../ui/index.ts';

/** The screens that the Energy tab leads to. */
export function EnergyLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('energy.more')}>
      <List>
        <ListRow
          icon={ReceiptText}
          title={t('tariffs.title')}
          onPress={() => navigation.navigate('Tariff')}
        />
      </List>
    </Section>
  );
}
