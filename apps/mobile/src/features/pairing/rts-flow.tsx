import { travelTimesSchema, type CoverType } from '@home-energy/core/model/device';
import type { JobQuestion } from '@home-energy/core/model/gateway';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  ConnectionBanner,
  Form,
  List,
  RadioRow,
  Screen,
  Section,
  SubmitButton,
  Text,
} from '../../ui/index.ts';
import { JobActivity } from '../devices/jobs/job-button.tsx';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import { useCoverTypeOptions } from '../devices/settings/cover-fields.tsx';
import { EMPTY_TRAVEL_TIMES, TravelTimeFields } from '../devices/settings/travel-times.tsx';
import type { FlowProps } from './flow-props.ts';
import { JogDrawing, RemoteDrawing } from './rts-drawings.tsx';

const QUESTIONS: JobQuestion[] = ['prog-pressed', 'jogged', 'travel-times'];

function QuestionText({ question, drawing }: { question: JobQuestion; drawing?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column align="center">
      <Text variant="label" color="secondary">
        {t('pairing.rts.step', {
          number: QUESTIONS.indexOf(question) + 1,
          total: QUESTIONS.length,
        })}
      </Text>
      {drawing !== undefined && <Column aria-hidden>{drawing}</Column>}
      <Text variant="title" role="heading" aria-level={2} aria-live="polite" align="center">
        {t(`pairing.rts.${question}.title`)}
      </Text>
      <Text color="secondary" align="center">
        {t(`pairing.rts.${question}.message`)}
      </Text>
    </Column>
  );
}

function TravelTimesStep({ controller: { answerJob, cancelJob }, foundDevices }: FlowProps) {
  const { t } = useTranslation();
  const footer = (
    <>
      <SubmitButton label={t('common.continue')} />
      {/* A gateway that has already paired the motor keeps it when the job is cancelled. */}
      <Button
        variant="plain"
        label={t(foundDevices.length > 0 ? 'pairing.later' : 'common.cancel')}
        onPress={cancelJob}
      />
    </>
  );
  return (
    <Form
      schema={travelTimesSchema}
      initialValues={EMPTY_TRAVEL_TIMES}
      onSubmit={(travelTimes) => answerJob({ question: 'travel-times', travelTimes })}
    >
      <Screen footer={footer}>
        <QuestionText question="travel-times" />
        <TravelTimeFields deviceId={foundDevices[0]?.id} />
      </Screen>
    </Form>
  );
}

function ProgSteps({ controller: { job, isAnswering, answerJob, cancelJob } }: FlowProps) {
  const { t } = useTranslation();
  const [hasFailedToJog, setHasFailedToJog] = useState(false);
  const question = job?.result === null && !isAnswering ? job.progress.question : undefined;

  function reportJog(jogged: boolean) {
    setHasFailedToJog(!jogged);
    answerJob({ question: 'jogged', jogged });
  }

  const footer = (
    <>
      {question === 'prog-pressed' && (
        <Button label={t('pairing.rts.pressed')} onPress={() => answerJob({ question })} />
      )}
      {question === 'jogged' && (
        <>
          <Button label={t('pairing.rts.yes')} onPress={() => reportJog(true)} />
          <Button
            variant="secondary"
            label={t('pairing.rts.no')}
            onPress={() => reportJog(false)}
          />
        </>
      )}
      <Button variant="plain" label={t('common.cancel')} onPress={cancelJob} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ConnectionBanner />
      {question ? (
        <QuestionText
          question={question}
          drawing={question === 'jogged' ? <JogDrawing /> : <RemoteDrawing />}
        />
      ) : (
        <JobActivity label={t('pairing.rts.working')} />
      )}
      {question === 'prog-pressed' && hasFailedToJog && (
        <Banner message={t('pairing.rts.advice')} />
      )}
    </Screen>
  );
}

export function RtsFlow(props: FlowProps) {
  const { gateway, controller } = props;
  const { t } = useTranslation();
  const coverTypeOptions = useCoverTypeOptions();
  const [coverType, setCoverType] = useState<CoverType>('shutter');

  if (controller.isRunning) {
    const { result, progress } = controller.job ?? {};
    const asksForTimes = result === null && progress?.question === 'travel-times';
    return asksForTimes ? <TravelTimesStep {...props} /> : <ProgSteps {...props} />;
  }

  const startButton = (
    <Button
      label={t('pairing.start')}
      disabled={!controller.canStart}
      onPress={() => controller.startJob({ type: 'rts-pairing', gatewayId: gateway.id, coverType })}
    />
  );
  return (
    <Screen footer={startButton}>
      <JobNotice controller={controller} />
      <Section title={t('pairing.rts.chooseType')} footer={t('pairing.rts.preparation')}>
        <List>
          {coverTypeOptions.map(({ value, label, icon }) => (
            <RadioRow
              key={value}
              label={label}
              icon={icon}
              selected={value === coverType}
              onPress={() => setCoverType(value)}
            />
          ))}
        </List>
      </Section>
    </Screen>
  );
}
