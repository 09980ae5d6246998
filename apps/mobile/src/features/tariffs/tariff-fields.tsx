import { AGILE_REGIONS, DAY_COLOURS, NETTING_MODES } from '@home-energy/core/rules/tariff/tariff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  FieldPair,
  List,
  SectionHeader,
  Select,
  SelectField,
  SwitchField,
  useFormField,
} from '../../ui/index.ts';
import { AGILE_REGION_NAMES } from './agile-regions.ts';
import { ColourLabel } from './colour-label.tsx';
import { applyPreset, getPresetName, PRESET_NAMES, type TariffDraft } from './presets.ts';
import {
  CurrencyField,
  OffPeakHoursFields,
  PriceField,
  StandingChargeFields,
} from './price-fields.tsx';
import { WindowFields } from './window-fields.tsx';

function PresetField() {
  const { t } = useTranslation();
  const { value: tariff, setValue } = useFormField<TariffDraft>('tariff');
  // Several presets share a kind, so the tariff alone does not tell which one was chosen.
  const [presetName, setPresetName] = useState(getPresetName(tariff));
  return (
    <Field name="tariff.kind" label={t('tariffs.kind')}>
      <Select
        label={t('tariffs.kind')}
        options={PRESET_NAMES.map((name) => ({
          value: name,
          label: t(`tariffs.presets.${name}`),
          description: t(`tariffs.presetHints.${name}`),
        }))}
        value={presetName}
        onChange={(name) => {
          setPresetName(name);
          setValue(applyPreset(tariff, name));
        }}
      />
    </Field>
  );
}

function SimpleFields() {
  const { t } = useTranslation();
  return (
    <>
      <PriceField
        name="tariff.pricePerKwh"
        label={t('tariffs.price')}
        hint={t('tariffs.priceHint')}
      />
      <PriceField
        name="tariff.offPeakPrice"
        label={t('tariffs.offPeakPrice')}
        hint={t('tariffs.offPeakPriceHint')}
      />
      <OffPeakHoursFields />
    </>
  );
}

function ColourFields() {
  const { t } = useTranslation();
  return (
    <>
      {DAY_COLOURS.map((colour) => (
        <Card key={colour} role="group" aria-label={t(`tariffs.colours.${colour}`)}>
          <ColourLabel colour={colour} />
          <FieldPair>
            <PriceField
              name={`tariff.prices.${colour}.pricePerKwh`}
              label={t('tariffs.peakPrice')}
            />
            <PriceField
              name={`tariff.prices.${colour}.offPeakPrice`}
              label={t('tariffs.offPeakPrice')}
            />
          </FieldPair>
        </Card>
      ))}
      <OffPeakHoursFields />
      <List>
        <SwitchField
          name="tariff.usesFeed"
          label={t('tariffs.usesFeed')}
          hint={t('tariffs.usesFeedHint')}
        />
      </List>
    </>
  );
}

function DynamicFields() {
  const { t } = useTranslation();
  const { value: agileRegion } = useFormField<string | null>('tariff.agileRegion');
  return (
    <>
      {agileRegion !== null && (
        <SelectField
          name="tariff.agileRegion"
          label={t('tariffs.region')}
          hint={t('tariffs.regionHint')}
          options={AGILE_REGIONS.map((region) => ({
            value: region,
            label: AGILE_REGION_NAMES[region],
          }))}
        />
      )}
      <List>
        <SwitchField name="tariff.hasDynamicExport" label={t('tariffs.dynamicExport')} />
      </List>
    </>
  );
}

const FIELDS_BY_KIND = {
  simple: SimpleFields,
  windows: WindowFields,
  colours: ColourFields,
  dynamic: DynamicFields,
};

function needsPriceFile(tariff: TariffDraft): boolean {
  if (tariff.kind === 'colours') return !tariff.usesFeed;
  return tariff.kind === 'dynamic' && tariff.agileRegion === null;
}

/** Edits the `tariff` value of the surrounding form. `filePrompt` shows if no feed prices it. */
export function TariffFields({ filePrompt }: { filePrompt: ReactNode }) {
  const { t } = useTranslation();
  const { value: tariff } = useFormField<TariffDraft>('tariff');
  const KindFields = FIELDS_BY_KIND[tariff.kind];
  const hasFixedExport = tariff.kind !== 'dynamic' || !tariff.hasDynamicExport;

  return (
    <>
      <PresetField />
      <KindFields />
      {needsPriceFile(tariff) && filePrompt}
      <CurrencyField />
      <SectionHeader title={t('tariffs.restOfBill')} />
      <StandingChargeFields />
      {hasFixedExport && (
        <PriceField
          name="tariff.exportPrice"
          label={t('tariffs.exportPrice')}
          hint={t('tariffs.exportPriceHint')}
          signed
        />
      )}
      <SelectField
        name="tariff.netting"
        label={t('tariffs.netting')}
        options={NETTING_MODES.map((mode) => ({
          value: mode,
          label: t(`tariffs.nettingModes.${mode}`),
          description: t(`tariffs.nettingHints.${mode}`),
        }))}
      />
    </>
  );
}
