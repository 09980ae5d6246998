import { confirmImport } from '@home-energy/core/api/imports';
import { DATE_ORDERS } from '@home-energy/core/model/meter-file';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, type ApiFailure } from '../../data/index.ts';
import { Banner, Button, List, ListRow, Screen, Section, showErrorToast } from '../../ui/index.ts';
import { ColumnsScreen } from './columns-screen.tsx';
import { describeFileFailure } from './describe-file-failure.ts';
import { FileHeader } from './file-header.tsx';
import { OnlineButton } from './online-button.tsx';
import { PreviewDetails } from './preview-details.tsx';
import { SLOW_REQUEST } from './timeouts.ts';
import type { DraftActions, ImportDraft } from './use-import-draft.ts';

interface DraftScreenProps {
  draft: ImportDraft;
  actions: DraftActions;
  onConfirmed(importId: string): void;
}

function FailureBanner({ failure, onRetry }: { failure: ApiFailure; onRetry(): void }) {
  const { t } = useTranslation();
  const isFileAtFault = failure.code.startsWith('file-');
  return (
    <Banner
      tone="danger"
      title={t('imports.nothingImported')}
      message={describeFileFailure(failure, t)}
      action={isFileAtFault ? undefined : { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

function DateOrderQuestion({ actions }: { actions: DraftActions }) {
  const { t } = useTranslation();
  return (
    <Section title={t('imports.dateOrder.question')} footer={t('imports.dateOrder.hint')}>
      <List>
        {DATE_ORDERS.map((dateOrder) => (
          <ListRow
            key={dateOrder}
            title={t(`imports.dateOrder.${dateOrder}.name`)}
            subtitle={t(`imports.dateOrder.${dateOrder}.example`)}
            onPress={() => actions.applyChoices({ dateOrder })}
          />
        ))}
      </List>
    </Section>
  );
}

function DraftFooter({ draft: { step }, actions, onConfirmed }: DraftScreenProps) {
  const { t } = useTranslation();
  const confirmMutation = useHomeMutation(confirmImport);

  if (step.name === 'failed') {
    return <OnlineButton label={t('imports.chooseOtherFile')} onPress={actions.pickFile} />;
  }
  if (step.name !== 'preview') {
    return <Button variant="secondary" label={t('common.cancel')} onPress={actions.discardDraft} />;
  }
  const importId = step.preview.id;
  const confirmPreview = () =>
    confirmMutation
      .mutateAsync({ params: { importId } }, SLOW_REQUEST)
      .then(() => onConfirmed(importId), showErrorToast);
  return (
    <OnlineButton
      label={t('imports.confirm')}
      loading={confirmMutation.isPending}
      onPress={() => void confirmPreview()}
    />
  );
}

/** Takes a picked file through its questions to the preview. */
export function DraftScreen(props: DraftScreenProps) {
  const { t } = useTranslation();
  const { draft, actions } = props;
  const { step, table } = draft;
  if (step.name === 'columns' && table)
    return <ColumnsScreen draft={draft} table={table} actions={actions} />;

  return (
    <Screen footer={<DraftFooter {...props} />}>
      <FileHeader draft={draft} onRemove={actions.discardDraft} />
      {step.name === 'date-order' && <DateOrderQuestion actions={actions} />}
      {step.name === 'failed' && (
        <FailureBanner failure={step.failure} onRetry={() => actions.applyChoices({})} />
      )}
      {step.name === 'preview' && (
        <PreviewDetails preview={step.preview} choices={draft.choices} actions={actions} />
      )}
      {table && step.name !== 'reading' && (
        <Button
          variant="secondary"
          label={t('imports.columns.edit')}
          onPress={actions.editColumns}
        />
      )}
    </Screen>
  );
}
