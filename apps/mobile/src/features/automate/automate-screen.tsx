import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParamList } from '../../app/navigation.ts';
import { MAX_CONTENT_WIDTH, SegmentedControl, spacing } from '../../ui/index.ts';
import { AutomationList } from '../automations/automation-list.tsx';
import { CalendarView } from '../calendar/calendar-view.tsx';
import { ScenarioList } from '../scenarios/scenario-list.tsx';

const SECTIONS = ['scenarios', 'automations', 'calendar'] as const;

export function AutomateScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList, 'Automate'>>();
  const section = useRoute<RouteProp<TabParamList, 'Automate'>>().params?.section ?? 'scenarios';
  return (
    <>
      <View style={styles.sectionPicker}>
        <SegmentedControl
          label={t('automate.section')}
          options={SECTIONS.map((value) => ({ value, label: t(`${value}.title`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'scenarios' && <ScenarioList />}
      {section === 'automations' && <AutomationList />}
      {section === 'calendar' && <CalendarView />}
    </>
  );
}

const styles = StyleSheet.create({
  sectionPicker: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH + 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
