import { setBudget, type BillForecast } from '@home-energy/core/api/savings';
import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMutation, usePermission } from '../../data/index.ts';
import {
  Banner,
  Card,
  FormSheet,
  List,
  ListRow,
  NumberField,
  Row,
  Section,
  SubmitButton,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { LabelledFigure } from '../energy/labelled-figure.tsx';

interface BudgetProps {
  budget: number | null;
  currency: string;
}

function BudgetRow({ budget, currency }: BudgetProps) {
  const { t } = useTranslation();
  const { formatCurrencySymbol, formatMoney } = useFormat();
  const canManage = usePermission('energy.manage');
  const { mutateAsync } = useHomeMutation(setBudget);
  const [isEditing, setIsEditing] = useState(false);
  if (!canManage && budget === null) return null;

  return (
    <List>
      <ListRow
        icon={Bell}
        title={t('savings.budget.title')}
        value={budget === null ? t('savings.budget.unset') : formatMoney(budget, currency)}
        onPress={canManage ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <FormSheet
          title={t('savings.budget.title')}
          schema={setBudget.body}
          initialValues={{ monthlyBudget: budget }}
          onSubmit={(body) => mutateAsync({ body })}
          onClose={() => setIsEditing(false)}
        >
          <NumberField
            name="monthlyBudget"
            label={t('savings.budget.field')}
            hint={t('savings.budget.hint')}
            unit={formatCurrencySymbol(currency)}
          />
          <SubmitButton />
        </FormSheet>
      )}
    </List>
  );
}

function ForecastFigures({ forecast, budget, currency }: BudgetProps & { forecast: BillForecast }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { total, totalSoFar } = forecast;
  return (
    <>
      <Row wrap align="flex-start">
        <LabelledFigure label={t('savings.forecast.total')} value={formatMoney(total, currency)} />
        <LabelledFigure
          label={t('savings.forecast.soFar')}
          value={formatMoney(totalSoFar, currency)}
        />
      </Row>
      {budget !== null && total > budget && (
        <Banner
          tone="warning"
          message={t('savings.budget.exceeded', { amount: formatMoney(total - budget, currency) })}
        />
      )}
      <Text variant="caption" color="secondary">
        {t('savings.forecast.method')}
      </Text>
    </>
  );
}

export function ForecastSection(props: BudgetProps & { forecast: BillForecast | null }) {
  const { t } = useTranslation();
  const { forecast, ...budgetProps } = props;
  const title = t('savings.forecast.title');
  return (
    <Section title={title}>
      <Card role="group" aria-label={title}>
        {forecast ? (
          <ForecastFigures forecast={forecast} {...budgetProps} />
        ) : (
          <Text color="secondary">{t('savings.forecast.pending')}</Text>
        )}
      </Card>
      <BudgetRow {...budgetProps} />
    </Section>
  );
}
