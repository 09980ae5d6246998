import type { Device } from '@home-energy/core/api/devices';
import type { CommandStatus } from '@home-energy/core/model/command';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLatestCommand } from '../../../data/index.ts';
import { Badge, List, ListRow, Text, useFormat, type Tone } from '../../../ui/index.ts';
import { describeCommandFailure } from '../parts/describe-command.ts';
import { describeState } from '../parts/describe-state.ts';
import { DeviceIcon } from '../parts/device-icon.tsx';

const BADGES: Record<CommandStatus, { tone: Tone; icon: LucideIcon }> = {
  sent: { tone: 'neutral', icon: Hourglass },
  acked: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: X },
  timeout: { tone: 'danger', icon: X },
};

function ResultRow({ cover }: { cover: Device }) {
  const { t } = useTranslation();
  const format = useFormat();
  const command = useLatestCommand(cover.id);
  if (!command) return null;

  const hasFailed = command.status === 'failed' || command.status === 'timeout';
  return (
    <View accessible role="listitem" aria-live="polite">
      <ListRow
        leading={<DeviceIcon device={cover} />}
        title={cover.name}
        subtitle={hasFailed ? describeCommandFailure(command, t) : describeState(cover, t, format)}
        accessory={
          <Badge {...BADGES[command.status]} label={t(`devices.group.results.${command.status}`)} />
        }
      />
    </View>
  );
}

export function GroupResults({ covers }: { covers: Device[] }) {
  const { t } = useTranslation();
  return (
    <>
      <List>
        <View role="list">
          {covers.map((cover) => (
            <ResultRow key={cover.id} cover={cover} />
          ))}
        </View>
      </List>
      <Text variant="caption" color="secondary">
        {t('devices.group.resultsHint')}
      </Text>
    </>
  );
}
