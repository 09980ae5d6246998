import { deleteScenario, type Scenario } from '@home-energy/core/api/scenarios';
import { getScenarioUsage } from '@home-energy/core/api/usage';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, useHomeQuery } from '../../data/index.ts';
import { Button, Column, QueryView, Sheet, Text } from '../../ui/index.ts';
import { isUsed, UsageList } from '../devices/index.ts';

interface DeleteScenarioSheetProps {
  scenario: Scenario;
  onClose(): void;
  onDeleted(): void;
}

/** Lists what runs a scenario, and only then offers to delete it. */
export function DeleteScenarioSheet({ scenario, onClose, onDeleted }: DeleteScenarioSheetProps) {
  const { t } = useTranslation();
  const params = { scenarioId: scenario.id };
  const usageQuery = useHomeQuery(getScenarioUsage, { params });
  const deleteMutation = useHomeMutation(deleteScenario);

  function finishDeletion() {
    onClose();
    onDeleted();
  }

  return (
    <Sheet title={t('common.deleteTitle', { name: scenario.name })} onClose={onClose}>
      <QueryView compact query={usageQuery}>
        {(usage) => (
          <Column>
            <Text>{t(isUsed(usage) ? 'scenarios.used' : 'scenarios.unused')}</Text>
            {isUsed(usage) && <UsageList usage={usage} />}
            <Button
              variant="danger"
              label={t('common.delete')}
              loading={deleteMutation.isPending}
              onPress={() => deleteMutation.mutate({ params }, { onSuccess: finishDeletion })}
            />
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
