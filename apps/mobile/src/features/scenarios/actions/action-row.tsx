import { listDevices, type Device } from '@home-energy/core/api/devices';
import { SECOND_MS } from '@home-energy/core/durations';
import type { Action } from '@home-energy/core/model/action';
import { findInterlockReason } from '@home-energy/core/rules/automations/interlocks';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useHomeQuery } from '../../../data/index.ts';
import { ListRow, type ListRowProps } from '../../../ui/index.ts';
import { StatusLine } from '../../automate/parts/status-line.tsx';
import type { PhraseContext } from '../../automate/parts/phrase-context.ts';
import { usePhraseContext } from '../../automate/parts/use-phrase-context.ts';
import { describeCommand, getDeviceIcon, joinPhrases } from '../../devices/index.ts';

/** Names the safeguard that could withhold `action`. With every state unknown, each one applies. */
function describeSafeguard(action: Action, device: Device, { t, getDeviceName }: PhraseContext) {
  const reason = findInterlockReason(action, { ...device, state: {} }, new Map());
  if (reason === 'keep-on' || reason === 'rts-idle')
    return t(`scenarios.actions.safeguards.${reason}`);
  return (
    reason && t('scenarios.actions.safeguards.door', { name: getDeviceName(device.doorContactId) })
  );
}

interface ActionRowProps extends Pick<ListRowProps, 'aria-expanded' | 'onPress'> {
  action: Action;
}

export function ActionRow({ action, ...rowProps }: ActionRowProps) {
  const context = usePhraseContext();
  const { t, format, getDeviceName } = context;
  const devices = useHomeQuery(listDevices).data;
  const device = devices?.find(({ id }) => id === action.deviceId);
  const safeguard = device && describeSafeguard(action, device, context);
  const duration = format.formatDuration(action.delaySec * SECOND_MS);

  return (
    <ListRow
      {...rowProps}
      icon={device ? getDeviceIcon(device) : CircleSlash}
      title={getDeviceName(action.deviceId)}
      subtitle={joinPhrases([
        action.delaySec > 0 && t('scenarios.actions.after', { duration }),
        describeCommand(action, t, format),
      ])}
    >
      {devices && !device && (
        <StatusLine
          icon={TriangleAlert}
          tone="warning"
          text={t('scenarios.actions.deviceDeleted')}
        />
      )}
      {safeguard ? <StatusLine icon={ShieldCheck} text={safeguard} /> : null}
    </ListRow>
  );
}
