import type { Device } from '@home-energy/core/api/devices';
import {
  deleteFlexibleLoad,
  getScheduling,
  getUsageProfile,
  saveFlexibleLoad,
  type FlexibleLoad,
} from '@home-energy/core/api/planner';
import {
  APPLIANCE_TYPES,
  type ApplianceType,
  type LoadDefinition,
  type UsageProfile,
} from '@home-energy/core/model/flexible-load';
import { buildPreset } from '@home-energy/core/rules/planner/presets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../app/navigation.ts';
import { combineQueries, useHomeMutation, useHomeQuery, useIsOnline } from '../../data/index.ts';
import {
  Banner,
  Button,
  Form,
  List,
  ListRow,
  QueryFallback,
  Screen,
  Section,
  SubmitButton,
  UnsavedChangesGuard,
  useConfirm,
} from '../../ui/index.ts';
import { MissingDevice } from '../devices/detail/missing-device.tsx';
import { useDeviceQuery } from '../devices/detail/use-device.ts';
import { APPLIANCE_ICONS } from './appliance-icons.ts';
import {
  ApplianceFields,
  DemandFields,
  OptionFields,
  WiringFields,
  type LoadDraft,
} from './load-fields.tsx';

interface EditorProps {
  device: Device;
  /** Absent while the device is not scheduled. */
  load: FlexibleLoad | undefined;
  profile: UsageProfile | null;
}

function LoadForm({ device, load, profile, draft }: EditorProps & { draft: LoadDraft }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const saveMutation = useHomeMutation(saveFlexibleLoad);
  const deleteMutation = useHomeMutation(deleteFlexibleLoad);
  const params = { deviceId: device.id };
  const showPlan = () => navigation.popTo('Scheduling');

  async function stopScheduling({ mode, restingState }: LoadDefinition) {
    const isConfirmed = await confirm({
      title: t('loadEditor.stopTitle', { name: device.name }),
      message: t(`loadEditor.stopMessages.${mode === 'suggestion' ? mode : restingState}`),
      confirmLabel: t('loadEditor.stop'),
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate({ params }, { onSuccess: showPlan });
  }

  return (
    <Form
      schema={saveFlexibleLoad.body}
      initialValues={draft}
      onSubmit={(body) => saveMutation.mutateAsync({ params, body }).then(showPlan)}
    >
      <UnsavedChangesGuard disabled={deleteMutation.isPending} />
      <Screen title={device.name} footer={<SubmitButton />}>
        {!load && (
          <Banner message={t(profile ? 'loadEditor.fromHistory' : 'loadEditor.fromPreset')} />
        )}
        <ApplianceFields profile={profile} />
        <DemandFields hasBaseline={(load ? load.baseline : profile) !== null} />
        <WiringFields deviceRatingW={device.traits.maxPowerW ?? null} />
        <OptionFields />
        {load && (
          <Button
            variant="danger"
            label={t('loadEditor.stop')}
            disabled={!isOnline}
            loading={deleteMutation.isPending}
            onPress={() => void stopScheduling(load.definition)}
          />
        )}
      </Screen>
    </Form>
  );
}

function createDraft(applianceType: ApplianceType, { device, profile }: EditorProps): LoadDraft {
  return {
    ...buildPreset(applianceType, profile),
    hasContactor: false,
    ratingW: device.traits.maxPowerW ?? null,
    isRatingConfirmed: false,
  };
}

/** A new load starts with the choice of its appliance, which fills in the form. */
function LoadEditor(props: EditorProps) {
  const { t } = useTranslation();
  const [newDraft, setNewDraft] = useState<LoadDraft>();
  const draft = props.load?.definition ?? newDraft;
  if (draft) return <LoadForm {...props} draft={draft} />;

  return (
    <Screen title={props.device.name}>
      <Section title={t('loadEditor.chooseAppliance')}>
        <List>
          {APPLIANCE_TYPES.map((applianceType) => (
            <ListRow
              key={applianceType}
              icon={APPLIANCE_ICONS[applianceType]}
              title={t(`loadEditor.applianceTypes.${applianceType}`)}
              onPress={() => setNewDraft(createDraft(applianceType, props))}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}

export function LoadEditorScreen({ route }: ScreenProps<'LoadEditor'>) {
  const { deviceId } = route.params;
  const deviceQuery = useDeviceQuery(deviceId);
  const query = combineQueries({
    device: deviceQuery,
    scheduling: useHomeQuery(getScheduling),
    usage: useHomeQuery(getUsageProfile, { params: { deviceId } }),
  });
  if (!query.data?.device) {
    return (
      <Screen>
        {deviceQuery.data ? <QueryFallback query={query} /> : <MissingDevice query={deviceQuery} />}
      </Screen>
    );
  }
  const { device, scheduling, usage } = query.data;
  const load = scheduling.loads.find((candidate) => candidate.deviceId === deviceId);
  return <LoadEditor device={device} load={load} profile={usage.profile} />;
}
