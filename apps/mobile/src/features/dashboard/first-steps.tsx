import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHome, usePreference } from '../../data/index.ts';
import { Badge, Button, List, ListRow, Section } from '../../ui/index.ts';
import { useFirstSteps, type FirstStep } from './use-first-steps.ts';

function StepRow({ step: { name, icon, isDone, onPress } }: { step: FirstStep }) {
  const { t } = useTranslation();
  const title = t(`dashboard.firstSteps.steps.${name}`);
  if (!isDone) return <ListRow icon={icon} title={title} onPress={onPress} />;

  const badge = <Badge tone="success" icon={Check} label={t('dashboard.firstSteps.done')} />;
  return <ListRow icon={icon} title={title} accessory={badge} />;
}

function StepList({ onDismiss }: { onDismiss(): void }) {
  const { t } = useTranslation();
  const steps = useFirstSteps();
  const isComplete = steps?.every(({ isDone }) => isDone) ?? false;

  // Dismissed for good, so that deleting a scenario or a room does not bring the list back.
  useEffect(() => {
    if (isComplete) onDismiss();
  }, [isComplete, onDismiss]);

  if (!steps || isComplete) return null;
  return (
    <Section
      title={t('dashboard.firstSteps.title')}
      action={<Button variant="plain" label={t('dashboard.firstSteps.hide')} onPress={onDismiss} />}
    >
      <List>
        {steps.map((step) => (
          <StepRow key={step.name} step={step} />
        ))}
      </List>
    </Section>
  );
}

/** The owner's checklist in a home that is new or was reset. */
export function FirstSteps() {
  const { id, resetCount } = useHome();
  const [isDismissed, setIsDismissed] = usePreference(`firstSteps.${id}.${resetCount}.isDismissed`);
  return !isDismissed && <StepList onDismiss={() => setIsDismissed(true)} />;
}
