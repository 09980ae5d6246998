import Download from 'lucide-react-native/icons/download';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/index.ts';
import { List, ListRow, openLink, Screen, Section, showErrorToast, Text } from '../../ui/index.ts';
import { serializeCarbonTable } from '../carbon/carbon-intensity.ts';

const CARBON_LICENCE_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';

export function CreditsScreen() {
  const { t } = useTranslation();
  const { files } = useServices();
  const carbonCredit = t('settings.credits.carbonCredit');

  function saveTable() {
    const content = serializeCarbonTable(carbonCredit);
    files
      .save({ name: 'carbon-intensity.json', mimeType: 'application/json', content })
      .catch(showErrorToast);
  }

  return (
    <Screen>
      <Section title={t('settings.credits.carbon')}>
        <Text color="secondary" selectable>
          {carbonCredit}
        </Text>
        <List>
          <ListRow
            icon={Scale}
            title={t('settings.credits.readLicence')}
            onPress={() => openLink(CARBON_LICENCE_URL)}
          />
          <ListRow icon={Download} title={t('settings.credits.saveTable')} onPress={saveTable} />
        </List>
      </Section>
      <Section title={t('settings.credits.places')}>
        <Text color="secondary">{t('settings.credits.placesCredit')}</Text>
      </Section>
      <Section title={t('settings.credits.icons')}>
        <Text color="secondary">{t('settings.credits.iconsCredit')}</Text>
      </Section>
    </Screen>
  );
}
