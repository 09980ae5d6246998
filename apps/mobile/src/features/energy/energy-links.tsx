import { hasPermission } from '@home-energy/core/rules/permissions';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useHome } from '../../data/index.ts';
import { IconButton, List, ListRow, Section, Sheet } from '../../ui/index.ts';

const LINKS = [
  { screen: 'Tariff', title: 'tariffs.title', icon: ReceiptText, access: 'energy.view' },
  { screen: 'Scheduling', title: 'scheduling.title', icon: CalendarClock, access: 'energy.view' },
  { screen: 'Savings', title: 'savings.title', icon: PiggyBank, access: 'energy.view' },
  { screen: 'Diagnosis', title: 'diagnosis.title', icon: ClipboardCheck, access: 'energy.manage' },
  { screen: 'Imports', title: 'imports.title', icon: FileUp, access: 'energy.manage' },
  { screen: 'EnergyExport', title: 'imports.export.title', icon: FileDown, access: 'energy.view' },
] as const;

function LinkList({ onNavigate }: { onNavigate?(): void }) {
  const { t } = useTranslation();
  const home = useHome();
  const navigation = useAppNavigation();
  return (
    <List>
      {LINKS.filter(({ access }) => hasPermission(home, access)).map(({ screen, title, icon }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(title)}
          onPress={() => {
            onNavigate?.();
            navigation.navigate(screen);
          }}
        />
      ))}
    </List>
  );
}

/** The screens that the Energy tab leads to. */
export function EnergyLinks() {
  const { t } = useTranslation();
  return (
    <Section title={t('energy.more')}>
      <LinkList />
    </Section>
  );
}

/** The same links from the header, because a full report puts the list several screens down. */
export function EnergyMenu() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('energy.more')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('energy.more')} onClose={() => setIsOpen(false)}>
          <LinkList onNavigate={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
