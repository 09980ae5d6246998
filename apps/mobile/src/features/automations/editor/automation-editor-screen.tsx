import {
  createAutomation,
  listAutomations,
  updateAutomation,
  type AutomationDraft,
} from '@home-energy/core/api/automations';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../../app/navigation.ts';
import { useHomeMutation, useHomeQuery } from '../../../data/index.ts';
import {
  Form,
  List,
  Screen,
  Section,
  SegmentedControl,
  SubmitButton,
  SwitchField,
  TextField,
  UnsavedChangesGuard,
  useFormField,
} from '../../../ui/index.ts';
import { MissingRuleScreen } from '../../automate/parts/missing-rule-screen.tsx';
import { RepairBanner } from '../../automate/parts/repair-banner.tsx';
import { ActionsField } from '../../scenarios/actions/actions-field.tsx';
import { ScenarioField } from '../../scenarios/scenario-field.tsx';
import { SentenceCard } from '../sentence/sentence-card.tsx';
import { ConditionsSection } from './conditions-section.tsx';
import {
  automationFormSchema,
  EFFECTS,
  EMPTY_FORM_VALUES,
  toDraft,
  toFormValues,
  type AutomationFormValues,
} from './form-values.ts';
import { TriggerSection } from './trigger-section.tsx';

function EffectSection() {
  const { t } = useTranslation();
  const { value: effect, setValue } = useFormField<AutomationFormValues['effect']>('effect');
  const actions = useFormField<AutomationDraft['actions']>('actions').value;
  const setsTemperature = actions.some(({ command }) => command === 'set-setpoint');
  return (
    <Section title={t('automations.then')}>
      <SegmentedControl
        label={t('automations.then')}
        options={EFFECTS.map((value) => ({ value, label: t(`automations.effects.${value}`) }))}
        value={effect}
        onChange={setValue}
      />
      {effect === 'actions' ? <ActionsField /> : <ScenarioField />}
      {effect === 'actions' && setsTemperature && (
        <List>
          <SwitchField
            name="followsCalendar"
            label={t('automations.followsCalendar')}
            hint={t('automations.followsCalendarHint')}
          />
        </List>
      )}
    </Section>
  );
}

export function AutomationEditorScreen({ route }: ScreenProps<'AutomationEditor'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useHomeQuery(listAutomations);
  const createMutation = useHomeMutation(createAutomation);
  const updateMutation = useHomeMutation(updateAutomation);
  const automationId = route.params?.automationId;
  const automation = query.data?.find(({ id }) => id === automationId);
  if (automationId && !automation) return <MissingRuleScreen query={query} />;

  async function saveAutomation(body: AutomationDraft) {
    if (automationId) await updateMutation.mutateAsync({ params: { automationId }, body });
    else await createMutation.mutateAsync({ body });
    goBack();
  }

  return (
    <Form
      schema={automationFormSchema}
      initialValues={automation ? toFormValues(automation) : EMPTY_FORM_VALUES}
      onSubmit={saveAutomation}
    >
      {({ values }) => (
        <Screen
          title={t(automation ? 'automations.edit' : 'automations.new')}
          footer={<SubmitButton />}
        >
          <UnsavedChangesGuard />
          {automation?.disabledReason && <RepairBanner reason={automation.disabledReason} />}
          <TextField name="name" label={t('automate.name')} />
          <SentenceCard rule={toDraft(values)} />
          <TriggerSection />
          <ConditionsSection />
          <EffectSection />
        </Screen>
      )}
    </Form>
  );
}
