import { SECOND_MS } from '@home-energy/core/durations';
import { ZIGBEE_PAIRING_SECONDS } from '@home-energy/core/model/gateway';
import { clampToRange } from '@home-energy/core/numbers';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useClock } from '../../data/index.ts';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ConnectionBanner,
  Figure,
  List,
  ListRow,
  Screen,
  Text,
} from '../../ui/index.ts';
import { DeviceIcon } from '../devices/index.ts';
import { JobActivity } from '../devices/jobs/job-button.tsx';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import { Dial } from '../devices/parts/dial.tsx';
import type { FlowProps } from './flow-props.ts';
import { Instructions } from './instructions.tsx';

/** `endsAtMs` is undefined until the gateway has opened the network. */
function Countdown({ endsAtMs = Infinity }: { endsAtMs: number | undefined }) {
  const { t } = useTranslation();
  const remainingSeconds = useClock((nowMs) =>
    clampToRange(Math.floor((endsAtMs - nowMs) / SECOND_MS), 0, ZIGBEE_PAIRING_SECONDS),
  );
  return (
    <Dial fraction={remainingSeconds / ZIGBEE_PAIRING_SECONDS} color="text">
      <Column accessible role="timer" gap="none" align="center">
        <Figure variant="hero" value={String(remainingSeconds)} unit="s" />
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
          {t('pairing.zigbee.remaining')}
        </Text>
      </Column>
    </Dial>
  );
}

function OpenNetwork({ controller: { job, cancelJob }, foundDevices }: FlowProps) {
  const { t } = useTranslation();
  const { endsAtMs, interviewCount = 0 } = job?.result === null ? job.progress : {};
  const hasFoundDevices = foundDevices.length > 0;
  const closeButton = (
    <Button
      variant={hasFoundDevices ? 'primary' : 'secondary'}
      label={t(hasFoundDevices ? 'common.continue' : 'common.cancel')}
      onPress={cancelJob}
    />
  );

  return (
    <Screen footer={closeButton}>
      <ConnectionBanner />
      <Card>
        <Countdown endsAtMs={endsAtMs} />
        <JobActivity
          label={
            interviewCount > 0
              ? t('pairing.zigbee.identifying', { count: interviewCount })
              : t('pairing.zigbee.listening')
          }
        />
        <Text variant="caption" color="secondary" align="center">
          {t('pairing.zigbee.step3')}
        </Text>
      </Card>
      {hasFoundDevices && (
        <List>
          {foundDevices.map((device) => (
            <ListRow
              key={device.id}
              leading={<DeviceIcon device={device} />}
              title={device.name}
              subtitle={device.traits.model}
              accessory={<Badge tone="success" icon={Check} label={t('pairing.paired')} />}
            />
          ))}
        </List>
      )}
    </Screen>
  );
}

export function ZigbeeFlow(props: FlowProps) {
  const { gateway, controller, hasFoundNothing } = props;
  const { t } = useTranslation();
  if (controller.isRunning) return <OpenNetwork {...props} />;

  const startButton = (
    <Button
      label={t('pairing.start')}
      disabled={!controller.canStart}
      onPress={() => controller.startJob({ type: 'zigbee-pairing', gatewayId: gateway.id })}
    />
  );
  return (
    <Screen footer={startButton}>
      <JobNotice controller={controller} />
      {hasFoundNothing && (
        <Banner title={t('pairing.nothingFound')} message={t('pairing.zigbee.advice')} />
      )}
      <Instructions
        title={t('pairing.zigbee.title')}
        steps={[t('pairing.zigbee.step1'), t('pairing.zigbee.step2'), t('pairing.zigbee.step3')]}
      />
    </Screen>
  );
}
