import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, List, Screen, SwitchRow } from '../../ui/index.ts';
import { JobButton } from '../devices/jobs/job-button.tsx';
import { JobNotice } from '../devices/jobs/job-notice.tsx';
import type { FlowProps } from './flow-props.ts';
import { Instructions } from './instructions.tsx';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;

/** A search of the radio, or of the gateway's own list after pairing in its maker's app. */
export function DiscoveryFlow(props: FlowProps & { type: 'discovery' | 'rescan' }) {
  const { type, gateway, controller, hasFoundNothing } = props;
  const { t } = useTranslation();
  const [includesDeleted, setIncludesDeleted] = useState(false);
  const searchButton = (
    <JobButton
      controller={controller}
      label={t('pairing.search')}
      runningLabel={t('pairing.searching')}
      onPress={() => controller.startJob({ type, gatewayId: gateway.id, includesDeleted })}
    />
  );

  return (
    <Screen footer={searchButton}>
      <JobNotice controller={controller} />
      {hasFoundNothing && (
        <Banner title={t('pairing.nothingFound')} message={t(`pairing.${type}.advice`)} />
      )}
      <Instructions
        title={t(`pairing.${type}.title`)}
        steps={STEP_KEYS.map((key) =>
          t(`pairing.${type}.${key}`, { replace: { gateway: gateway.label } }),
        )}
      />
      <List>
        <SwitchRow
          label={t('pairing.includeDeleted')}
          value={includesDeleted}
          disabled={controller.isRunning}
          onChange={setIncludesDeleted}
        />
      </List>
    </Screen>
  );
}
