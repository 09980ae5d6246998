import { previewImport, type ImportPreview } from '@home-energy/core/api/imports';
import {
  MAX_METER_FILE_BYTES,
  type PlainTable,
  type ReadingChoices,
} from '@home-energy/core/model/meter-file';
import { computeSum } from '@home-energy/core/numbers';
import { useState } from 'react';
import { toApiFailure, useHomeMutation, useServices, type ApiFailure } from '../../data/index.ts';
import type { PickedFile } from '../../platform/services.ts';
import { showErrorToast } from '../../ui/index.ts';
import { SLOW_REQUEST } from './timeouts.ts';

type Step =
  | { name: 'reading' }
  | { name: 'columns' }
  | { name: 'date-order' }
  | { name: 'failed'; failure: ApiFailure }
  | { name: 'preview'; preview: ImportPreview };

/** A picked file on its way to a preview. The server keeps no file, so each answer sends it again. */
export interface ImportDraft {
  /** More than one only for a meter that writes a file for each phase. */
  files: PickedFile[];
  choices: ReadingChoices;
  /** Set once the file is known to be a plain table. */
  table?: PlainTable;
  step: Step;
}

const NO_FILES = { files: [], choices: {} };

export interface DraftActions {
  pickFile(): void;
  addFile(): void;
  /** Reads the file again with these answers added. */
  applyChoices(choices: ReadingChoices): void;
  editColumns(): void;
  discardDraft(): void;
}

/** Several files travel as one archive, in which the server adds up their phases. */
async function packFiles(files: PickedFile[]): Promise<Uint8Array<ArrayBuffer>> {
  const contents = await Promise.all(files.map((file) => file.readBytes()));
  if (contents.length === 1 && contents[0]) return contents[0];
  // Few homes need the ZIP library, so a browser loads it on demand.
  const { zipFiles } = await import('./zip-files.ts');
  return zipFiles(contents);
}

export function useImportDraft(): { draft: ImportDraft | undefined; actions: DraftActions } {
  const services = useServices();
  const previewMutation = useHomeMutation(previewImport);
  const [draft, setDraft] = useState<ImportDraft>();

  async function uploadFiles({ files, choices }: ImportDraft): Promise<Partial<ImportDraft>> {
    const sizeBytes = computeSum(files.map((file) => file.sizeBytes));
    if (sizeBytes > MAX_METER_FILE_BYTES) {
      const message = `sizeBytes ${sizeBytes} exceeds ${MAX_METER_FILE_BYTES}`;
      return { step: { name: 'failed', failure: { code: 'file-too-large', message } } };
    }
    try {
      const query = { ...choices, mapping: choices.mapping && JSON.stringify(choices.mapping) };
      const body = await packFiles(files);
      const result = await previewMutation.mutateAsync({ query, body }, SLOW_REQUEST);
      return result.kind === 'preview'
        ? { step: { name: 'preview', preview: result.preview } }
        : { step: { name: 'columns' }, table: result.table };
    } catch (error) {
      const failure = toApiFailure(error);
      const needsDateOrder = failure.code === 'file-ambiguous-dates';
      return { step: needsDateOrder ? { name: 'date-order' } : { name: 'failed', failure } };
    }
  }

  async function readDraft(source: Omit<ImportDraft, 'step'>) {
    const pendingDraft: ImportDraft = { ...source, step: { name: 'reading' } };
    setDraft(pendingDraft);
    const outcome = await uploadFiles(pendingDraft);
    // The user may have cancelled meanwhile.
    setDraft((current) => (current === pendingDraft ? { ...current, ...outcome } : current));
  }

  async function pickFile({ files, choices }: Pick<ImportDraft, 'files' | 'choices'> = NO_FILES) {
    const file = await services.files.pick();
    if (file) await readDraft({ files: [...files, file], choices });
  }

  return {
    draft,
    actions: {
      pickFile: () => void pickFile().catch(showErrorToast),
      addFile: () => void pickFile(draft).catch(showErrorToast),
      applyChoices(choices) {
        if (draft) void readDraft({ ...draft, choices: { ...draft.choices, ...choices } });
      },
      editColumns: () => setDraft(draft && { ...draft, step: { name: 'columns' } }),
      discardDraft: () => setDraft(undefined),
    },
  };
}
