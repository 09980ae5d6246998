import { listImports } from '@home-energy/core/api/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeQuery } from '../../data/index.ts';
import { EmptyState, QueryView, Screen } from '../../ui/index.ts';
import { DraftScreen } from './draft-screen.tsx';
import { ImportList } from './import-list.tsx';
import { ImportProgress } from './import-progress.tsx';
import { OnlineButton } from './online-button.tsx';
import { SupportedFiles } from './supported-files.tsx';
import { useImportDraft } from './use-import-draft.ts';

export function ImportsScreen() {
  const { t } = useTranslation();
  const importsQuery = useHomeQuery(listImports);
  const { draft, actions } = useImportDraft();
  const [confirmedId, setConfirmedId] = useState<string>();

  function handleConfirmed(importId: string) {
    setConfirmedId(importId);
    actions.discardDraft();
  }

  if (draft) return <DraftScreen draft={draft} actions={actions} onConfirmed={handleConfirmed} />;

  return (
    <Screen
      refreshable
      footer={<OnlineButton label={t('imports.chooseFile')} onPress={actions.pickFile} />}
    >
      <QueryView query={importsQuery}>
        {(imports) => (
          <>
            {imports
              .filter(({ id, status }) => id === confirmedId || status !== 'stored')
              .map((meterImport) => (
                <ImportProgress key={meterImport.id} meterImport={meterImport} />
              ))}
            {imports.length > 0 ? (
              <ImportList imports={imports} />
            ) : (
              <EmptyState
                icon={FileUp}
                title={t('imports.emptyTitle')}
                message={t('imports.emptyMessage')}
              />
            )}
            <SupportedFiles />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
