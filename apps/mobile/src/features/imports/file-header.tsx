import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton, List, ListRow, Spinner } from '../../ui/index.ts';
import type { ImportDraft } from './use-import-draft.ts';

export function FileHeader({ draft, onRemove }: { draft: ImportDraft; onRemove(): void }) {
  const { t } = useTranslation();
  const isReading = draft.step.name === 'reading';
  return (
    <>
      <List>
        <ListRow
          icon={FileSpreadsheet}
          title={draft.files.map((file) => file.name).join('\n')}
          subtitle={t(isReading ? 'imports.reading' : 'imports.notImportedYet')}
          trailing={<IconButton icon={X} label={t('imports.removeFile')} onPress={onRemove} />}
        />
      </List>
      {isReading && <Spinner />}
    </>
  );
}
