import { MAX_WINDOWS_PER_TARIFF } from '@home-energy/core/rules/tariff/tariff';
import { FieldArray } from 'formik';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Field,
  FieldPair,
  IconButton,
  MultiSelect,
  Row,
  Text,
  TimeField,
  useFormField,
  WeekdaysField,
} from '../../ui/index.ts';
import { NIGHT_WINDOW } from './presets.ts';
import { PriceField } from './price-fields.tsx';
import { useTariffText } from './use-tariff-text.ts';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** An absent value means all year. */
function MonthsField({ name }: { name: string }) {
  const { t } = useTranslation();
  const { formatMonth } = useTariffText();
  const { value: months = [], setValue } = useFormField<number[] | undefined>(name);
  const options = MONTHS.map((month) => ({ value: month, label: formatMonth(month) }));
  return (
    <Field name={name} label={t('tariffs.windows.months')}>
      <MultiSelect
        label={t('tariffs.windows.months')}
        placeholder={t('tariffs.windows.allYear')}
        options={options}
        values={months}
        onChange={(values) => setValue(values.length > 0 ? values : undefined)}
      />
    </Field>
  );
}

interface WindowCardProps {
  index: number;
  canRemove: boolean;
  onMoveUp(): void;
  onRemove(): void;
}

function WindowCard({ index, canRemove, onMoveUp, onRemove }: WindowCardProps) {
  const { t } = useTranslation();
  const name = `tariff.windows.${index}`;
  const title = t('tariffs.windows.title', { number: index + 1 });

  return (
    <Card role="group" aria-label={title}>
      <Row gap="none">
        <Text variant="strong" style={{ flex: 1 }}>
          {title}
        </Text>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            label={t('tariffs.windows.moveUp', { title })}
            onPress={onMoveUp}
          />
        )}
        {canRemove && (
          <IconButton
            icon={Trash}
            label={t('tariffs.windows.remove', { title })}
            onPress={onRemove}
          />
        )}
      </Row>
      <PriceField name={`${name}.pricePerKwh`} label={t('tariffs.price')} signed />
      <FieldPair>
        <TimeField name={`${name}.start`} label={t('tariffs.windows.start')} />
        <TimeField name={`${name}.end`} label={t('tariffs.windows.end')} />
      </FieldPair>
      <WeekdaysField name={`${name}.days`} label={t('tariffs.windows.days')} />
      <MonthsField name={`${name}.months`} />
    </Card>
  );
}

export function WindowFields() {
  const { t } = useTranslation();
  const { value: windows, setValue } = useFormField<unknown[]>('tariff.windows');
  return (
    <>
      <Text variant="caption" color="secondary">
        {t('tariffs.windows.hint')}
      </Text>
      <FieldArray name="tariff.windows">
        {({ remove, swap }) =>
          windows.map((_window, index) => (
            <WindowCard
              key={index}
              index={index}
              canRemove={windows.length > 1}
              onMoveUp={() => swap(index, index - 1)}
              onRemove={() => remove(index)}
            />
          ))
        }
      </FieldArray>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('tariffs.windows.add')}
        disabled={windows.length >= MAX_WINDOWS_PER_TARIFF}
        onPress={() => setValue([...windows, NIGHT_WINDOW])}
      />
      <PriceField name="tariff.pricePerKwh" label={t('tariffs.windows.basePrice')} />
    </>
  );
}
