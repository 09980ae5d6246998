import { getCalendar } from '@home-energy/core/api/calendar';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../../data/index.ts';
import { ListRow } from '../../../ui/index.ts';
import { AwaySheet } from './away-sheet.tsx';

/** A row, to be placed in a `List`. */
export function AwayRow() {
  const { t } = useTranslation();
  const calendar = useHomeQuery(getCalendar).data;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={Luggage}
        title={t(calendar?.away ? 'calendar.away.edit' : 'calendar.away.plan')}
        subtitle={t('calendar.away.summary')}
        disabled={!calendar}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && calendar && (
        <AwaySheet away={calendar.away} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
