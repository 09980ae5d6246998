import {
  createScenario,
  listScenarios,
  scenarioDraftSchema,
  updateScenario,
  type ScenarioDraft,
} from '@home-energy/core/api/scenarios';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '../../app/navigation.ts';
import { useHomeMutation, useHomeQuery } from '../../data/index.ts';
import {
  Banner,
  Form,
  Screen,
  Section,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
} from '../../ui/index.ts';
import { MissingRuleScreen } from '../automate/parts/missing-rule-screen.tsx';
import { ActionsField } from './actions/actions-field.tsx';
import { IconField } from './icon-field.tsx';

const EMPTY_DRAFT: ScenarioDraft = { name: '', icon: 'play', actions: [] };

export function ScenarioEditorScreen({ route }: ScreenProps<'ScenarioEditor'>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = useHomeQuery(listScenarios);
  const createMutation = useHomeMutation(createScenario);
  const updateMutation = useHomeMutation(updateScenario);
  const scenarioId = route.params?.scenarioId;
  const scenario = query.data?.find(({ id }) => id === scenarioId);
  if (scenarioId && !scenario) return <MissingRuleScreen query={query} />;

  async function saveScenario(body: ScenarioDraft) {
    if (scenarioId) await updateMutation.mutateAsync({ params: { scenarioId }, body });
    else await createMutation.mutateAsync({ body });
    goBack();
  }

  const { name, icon, actions } = scenario ?? EMPTY_DRAFT;
  return (
    <Form
      schema={scenarioDraftSchema}
      initialValues={{ name, icon, actions }}
      onSubmit={saveScenario}
    >
      <UnsavedChangesGuard />
      <Screen title={t(scenario ? 'scenarios.edit' : 'scenarios.new')} footer={<SubmitButton />}>
        {scenario?.lastRun?.status === 'running' && <Banner message={t('scenarios.runningHint')} />}
        <TextField name="name" label={t('automate.name')} />
        <Section title={t('scenarios.actions.title')}>
          <ActionsField />
        </Section>
        <IconField name="icon" label={t('scenarios.icon')} />
      </Screen>
    </Form>
  );
}
