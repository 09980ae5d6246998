import type { Diagnosis } from '@home-energy/core/api/diagnosis';
import { isHeatedByFuel } from '@home-energy/core/rules/diagnosis/answers';
import type { Rating } from '@home-energy/core/rules/diagnosis/energy-class';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Card,
  Column,
  Figure,
  List,
  ListRow,
  Row,
  Text,
  useFormat,
} from '../../ui/index.ts';
import { ClassScale, ClassTile } from './class-scale.tsx';

/** Rounds up, so that a figure just above a class's limit is never shown as that limit. */
export function useRatingFormat() {
  const { formatNumber } = useFormat();
  return ({ kwhPerM2Year }: Rating) => formatNumber(Math.ceil(kwhPerM2Year));
}

function useCoverageText({ firstDate, lastDate, monthsCovered, isProvisional }: Diagnosis) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const dates = { first: formatDate(firstDate), last: formatDate(lastDate) };
  if (!isProvisional) return t('diagnosis.fullYear', dates);
  if (monthsCovered < 1) return t('diagnosis.partMonth', dates);
  return t('diagnosis.partYear', { ...dates, count: Math.min(11, Math.round(monthsCovered)) });
}

export function RatingCards({ diagnosis }: { diagnosis: Diagnosis }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const formatRating = useRatingFormat();
  const coverageText = useCoverageText(diagnosis);
  const { allEnergy, answers } = diagnosis;
  const rating = allEnergy ?? diagnosis;
  const usesFuel = isHeatedByFuel(answers.heating);
  const electricityScope = t(usesFuel ? 'diagnosis.electricityOnly' : 'diagnosis.electricity');

  return (
    <Column>
      <Card>
        <Row>
          <ClassTile large energyClass={rating.energyClass} />
          <Column flex gap="xs">
            <Figure value={formatRating(rating)} unit={t('diagnosis.unit')} />
            <Row wrap gap="sm">
              <Text variant="caption" color="secondary">
                {allEnergy ? t('diagnosis.allEnergy') : electricityScope} ·{' '}
                {formatNumber(answers.areaM2, 1)} m²
              </Text>
              {diagnosis.isProvisional && (
                <Badge tone="warning" label={t('diagnosis.provisional')} />
              )}
            </Row>
          </Column>
        </Row>
        <ClassScale energyClass={rating.energyClass} />
        <Text variant="caption" color="secondary">
          {coverageText} {t('diagnosis.notOfficial')}
        </Text>
      </Card>
      {allEnergy && (
        <List>
          <ListRow
            leading={<ClassTile energyClass={diagnosis.energyClass} />}
            title={electricityScope}
            subtitle={`${formatRating(diagnosis)} ${t('diagnosis.unit')}`}
          />
        </List>
      )}
      {usesFuel && !allEnergy && <Banner tone="warning" message={t('diagnosis.fuelMissing')} />}
      {diagnosis.isLowerBound && <Banner message={t('diagnosis.lowerBound')} />}
    </Column>
  );
}
