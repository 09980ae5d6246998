import {
  createRoutine,
  deleteRoutine,
  getCalendar,
  updateRoutine,
  type RoutineDraft,
} from '@home-energy/core/api/calendar';
import { localDateSchema } from '@home-energy/core/model/fields';
import { useGoBack, type ScreenProps } from '../../../app/navigation.ts';
import { useHomeMutation, useHomeQuery, useToday } from '../../../data/index.ts';
import {
  DeleteButton,
  Form,
  Screen,
  SubmitButton,
  UnsavedChangesGuard,
} from '../../../ui/index.ts';
import { MissingRuleScreen } from '../../automate/parts/missing-rule-screen.tsx';
import { RepairBanner } from '../../automate/parts/repair-banner.tsx';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { describeRoutine } from '../describe-routine.ts';
import { useThermostatOptions } from '../use-thermostat-options.ts';
import { createFormValues, routineFormSchema, toFormValues } from './form-values.ts';
import { RoutineFields } from './routine-fields.tsx';
import { useConfirmClashes } from './use-confirm-clashes.ts';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const context = usePhraseContext();
  const { t } = context;
  const goBack = useGoBack();
  const routineId = route.params?.routineId;
  const date = localDateSchema.safeParse(route.params?.date).data;
  const today = useToday();
  const thermostatIds = useThermostatOptions().map(({ value }) => value);
  const query = useHomeQuery(getCalendar);
  const createMutation = useHomeMutation(createRoutine);
  const updateMutation = useHomeMutation(updateRoutine);
  const deleteMutation = useHomeMutation(deleteRoutine);
  const confirmClashes = useConfirmClashes(routineId);
  const routine = query.data?.routines.find(({ id }) => id === routineId);
  if (routineId && !routine) return <MissingRuleScreen query={query} />;

  async function saveRoutine(body: RoutineDraft) {
    if (!(await confirmClashes(body))) return;
    if (routineId) await updateMutation.mutateAsync({ params: { routineId }, body });
    else await createMutation.mutateAsync({ body });
    goBack();
  }

  return (
    <Form
      schema={routineFormSchema}
      initialValues={routine ? toFormValues(routine) : createFormValues(date, thermostatIds)}
      onSubmit={saveRoutine}
    >
      <UnsavedChangesGuard disabled={deleteMutation.isPending} />
      <Screen
        title={t(routine ? 'calendar.editRoutine' : 'calendar.newRoutine')}
        footer={<SubmitButton />}
      >
        {routine?.disabledReason && <RepairBanner reason={routine.disabledReason} />}
        <RoutineFields date={date ?? today} />
        {routine && (
          <DeleteButton
            label={t('calendar.deleteRoutine')}
            name={describeRoutine(routine, context)}
            message={t('calendar.deleteMessage')}
            loading={deleteMutation.isPending}
            onConfirm={() =>
              deleteMutation.mutate({ params: { routineId: routine.id } }, { onSuccess: goBack })
            }
          />
        )}
      </Screen>
    </Form>
  );
}
