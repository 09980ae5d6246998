import { listDevices } from '@home-energy/core/api/devices';
import { listScenarios } from '@home-energy/core/api/scenarios';
import { listDeletedDevices } from '@home-energy/core/api/usage';
import { useTranslation } from 'react-i18next';
import { useHomeQuery, usePermission } from '../../../data/index.ts';
import { useFormat } from '../../../ui/index.ts';
import { PLACEHOLDER, type PhraseContext } from './phrase-context.ts';

function findName(items: { id: string; name: string }[] | undefined, id: string | null) {
  return items?.find((item) => item.id === id)?.name;
}

export function usePhraseContext(): PhraseContext {
  const { t } = useTranslation();
  const format = useFormat();
  const canViewScenarios = usePermission('scenarios.launch');
  const devices = useHomeQuery(listDevices, {}, { ignoresReports: true }).data;
  const deletedDevices = useHomeQuery(listDeletedDevices).data;
  const scenarios = useHomeQuery(listScenarios, {}, { skip: !canViewScenarios }).data;
  return {
    t,
    format,
    getDeviceName: (id) => findName(devices, id) ?? findName(deletedDevices, id) ?? PLACEHOLDER,
    getScenarioName: (id) =>
      id === null ? t('automate.deletedScenario') : (findName(scenarios, id) ?? PLACEHOLDER),
  };
}
