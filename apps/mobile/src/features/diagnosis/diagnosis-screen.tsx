import { getDiagnoses, type Diagnosis } from '@home-energy/core/api/diagnosis';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type ScreenProps } from '../../app/navigation.ts';
import { useHomeQuery } from '../../data/index.ts';
import {
  Button,
  EmptyState,
  List,
  ListRow,
  QueryView,
  Screen,
  Section,
  useFormat,
} from '../../ui/index.ts';
import { ClassTile } from './class-scale.tsx';
import { RatingCards, useRatingFormat } from './rating-cards.tsx';
import { WorksSection } from './works-section.tsx';

function NoDiagnosis({ hasReadings }: { hasReadings: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return hasReadings ? (
    <EmptyState
      icon={ClipboardList}
      title={t('diagnosis.emptyTitle')}
      message={t('diagnosis.emptyMessage')}
      action={{ label: t('diagnosis.start'), onPress: () => navigation.navigate('DiagnosisForm') }}
    />
  ) : (
    <EmptyState
      icon={FileUp}
      title={t('diagnosis.noReadings')}
      message={t('errors.not-enough-readings')}
      action={{ label: t('imports.title'), onPress: () => navigation.navigate('Imports') }}
    />
  );
}

function EarlierResults({ diagnoses }: { diagnoses: Diagnosis[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatInstantDate } = useFormat();
  const formatRating = useRatingFormat();
  return (
    <Section title={t('diagnosis.earlierResults')}>
      <List>
        {diagnoses.map((diagnosis) => {
          const rating = diagnosis.allEnergy ?? diagnosis;
          return (
            <ListRow
              key={diagnosis.id}
              leading={<ClassTile energyClass={rating.energyClass} />}
              title={formatInstantDate(diagnosis.createdAt)}
              subtitle={`${formatRating(rating)} ${t('diagnosis.unit')}`}
              value={diagnosis.isProvisional ? t('diagnosis.provisional') : undefined}
              onPress={() => navigation.push('Diagnosis', { diagnosisId: diagnosis.id })}
            />
          );
        })}
      </List>
    </Section>
  );
}

export function DiagnosisScreen({ route, navigation }: ScreenProps<'Diagnosis'>) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const overviewQuery = useHomeQuery(getDiagnoses);
  const [latestDiagnosis, ...earlierDiagnoses] = overviewQuery.data?.diagnoses ?? [];
  const earlierDiagnosis = earlierDiagnoses.find(({ id }) => id === route.params?.diagnosisId);
  const diagnosis = earlierDiagnosis ?? latestDiagnosis;
  const showsLatest = diagnosis !== undefined && !earlierDiagnosis;

  return (
    <Screen refreshable title={earlierDiagnosis && formatInstantDate(earlierDiagnosis.createdAt)}>
      <QueryView query={overviewQuery}>
        {({ coverage, meanPrice }) =>
          diagnosis ? (
            <>
              <RatingCards diagnosis={diagnosis} />
              <WorksSection recommendations={diagnosis.recommendations} meanPrice={meanPrice} />
            </>
          ) : (
            <NoDiagnosis hasReadings={coverage !== null} />
          )
        }
      </QueryView>
      {showsLatest && (
        <Button
          variant="secondary"
          label={t('diagnosis.runAgain')}
          onPress={() => navigation.navigate('DiagnosisForm')}
        />
      )}
      {showsLatest && earlierDiagnoses.length > 0 && (
        <EarlierResults diagnoses={earlierDiagnoses} />
      )}
    </Screen>
  );
}
