import type { Routine } from '@home-energy/core/api/calendar';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow } from '../../../ui/index.ts';
import { HeatingWeekSheet } from './heating-week-sheet.tsx';

/** Offers a ready-made week until the home has a heating routine. */
export function HeatingWeekPrompt({ routines }: { routines: Routine[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {routines.every(({ mode }) => mode === null) && (
        <List>
          <ListRow
            leading={<IconDisc icon={Flame} tint="heating" />}
            title={t('calendar.heatingWeek.title')}
            subtitle={t('calendar.heatingWeek.summary')}
            onPress={() => setIsOpen(true)}
          />
        </List>
      )}
      {isOpen && <HeatingWeekSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
