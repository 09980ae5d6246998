import {
  columnMappingSchema,
  TIME_ANCHORS,
  VALUE_UNITS,
  type PlainTable,
} from '@home-energy/core/model/meter-file';
import { useTranslation } from 'react-i18next';
import { Form, Screen, SelectField, SubmitButton, Text } from '../../ui/index.ts';
import { FileHeader } from './file-header.tsx';
import type { DraftActions, ImportDraft } from './use-import-draft.ts';

interface ColumnsScreenProps {
  draft: ImportDraft;
  table: PlainTable;
  actions: DraftActions;
}

/** Has the user confirm the columns and the unit of a plain table. */
export function ColumnsScreen({ draft, table, actions }: ColumnsScreenProps) {
  const { t } = useTranslation();
  const columnOptions = table.columns.map(({ index, name, example }) => ({
    value: index,
    label: name || t('imports.columns.unnamed', { number: index + 1 }),
    description: t('imports.columns.example', { example }),
  }));
  const describeColumn = (index: number | null) =>
    columnOptions.find(({ value }) => value === index)?.description;

  return (
    <Form
      schema={columnMappingSchema}
      initialValues={draft.choices.mapping ?? table.suggestedMapping}
      onSubmit={(mapping) => actions.applyChoices({ mapping })}
    >
      {({ values }) => (
        <Screen footer={<SubmitButton label={t('common.continue')} />}>
          <FileHeader draft={draft} onRemove={actions.discardDraft} />
          <Text color="secondary">{t('imports.columns.intro')}</Text>
          <SelectField
            name="dateColumnIndex"
            label={t('imports.columns.date')}
            hint={describeColumn(values.dateColumnIndex)}
            options={columnOptions}
          />
          <SelectField
            name="timeColumnIndex"
            label={t('imports.columns.time')}
            hint={describeColumn(values.timeColumnIndex)}
            options={[{ value: null, label: t('imports.columns.noTime') }, ...columnOptions]}
          />
          <SelectField
            name="valueColumnIndex"
            label={t('imports.columns.value')}
            hint={describeColumn(values.valueColumnIndex)}
            options={columnOptions}
          />
          <SelectField
            name="unit"
            label={t('imports.columns.unit')}
            options={VALUE_UNITS.map((unit) => ({
              value: unit,
              label: unit,
              description: t(`imports.columns.units.${unit}`),
            }))}
          />
          <SelectField
            name="anchor"
            label={t('imports.columns.anchor')}
            options={TIME_ANCHORS.map((anchor) => ({
              value: anchor,
              label: t(`imports.columns.anchors.${anchor}`),
            }))}
          />
        </Screen>
      )}
    </Form>
  );
}
