import type { Device } from '@home-energy/core/api/devices';
import type { Gateway } from '@home-energy/core/model/gateway';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useConnection } from '../../data/index.ts';
import { Badge, List, ListRow, Section, useFormat } from '../../ui/index.ts';
import { DevicePicker } from '../devices/index.ts';
import { DeleteSheet } from '../devices/settings/delete-sheet.tsx';
import { InterviewSheet } from '../devices/settings/interview-sheet.tsx';
import { KeySharingSheet } from './key-sharing-sheet.tsx';
import { partitionTools, type ToolName } from './tools.ts';

const DEVICE_SHEETS = { interview: InterviewSheet, remove: DeleteSheet };

/** A tool for one device shows a picker until it has its `device`. */
interface OpenTool {
  name: Exclude<ToolName, 'map' | 'discovery'>;
  device?: Device;
}

interface ToolSheetProps {
  gatewayId: string;
  tool: OpenTool;
  onChange(tool: OpenTool | undefined): void;
}

function ToolSheet({ gatewayId, tool: { name, device }, onChange }: ToolSheetProps) {
  const onClose = () => onChange(undefined);
  if (name === 'give' || name === 'take') {
    return <KeySharingSheet gatewayId={gatewayId} direction={name} onClose={onClose} />;
  }
  const DeviceSheet = DEVICE_SHEETS[name];
  if (device) return <DeviceSheet device={device} onClose={onClose} />;
  return (
    <DevicePicker
      filter={(candidate) => candidate.gatewayId === gatewayId}
      onPick={(pickedDevice) => onChange({ name, device: pickedDevice })}
      onClose={onClose}
    />
  );
}

export function GatewaySection({ gateway, name }: { gateway: Gateway; name: string }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useAppNavigation();
  const { canControl } = useConnection();
  const [openTool, setOpenTool] = useState<OpenTool>();
  const { id: gatewayId, online } = gateway;
  const { availableTools, missingTools } = partitionTools(gateway);
  const missingTasks = new Set(
    missingTools.map((tool) => t(`deviceTools.tools.${tool.name}.task`)),
  );

  function startTool(toolName: ToolName) {
    if (toolName === 'map') navigation.navigate('NetworkMap', { gatewayId });
    else if (toolName === 'discovery')
      navigation.navigate('Pairing', { gatewayId, protocol: 'io' });
    else setOpenTool({ name: toolName });
  }

  function getFooter() {
    if (missingTasks.size > 0)
      return t('deviceTools.elsewhere', { tasks: formatList([...missingTasks]) });
    return availableTools.length === 0 ? t('deviceTools.noTools') : undefined;
  }

  const badge = (
    <Badge
      tone={online ? 'success' : 'warning'}
      label={t(online ? 'deviceTools.online' : 'deviceTools.offline')}
    />
  );
  return (
    <Section title={name} action={canControl && badge} footer={getFooter()}>
      {availableTools.length > 0 && (
        <List>
          {availableTools.map((tool) => (
            <ListRow
              key={tool.name}
              icon={tool.icon}
              title={t(`deviceTools.tools.${tool.name}.title`)}
              subtitle={t(`deviceTools.tools.${tool.name}.subtitle`)}
              onPress={() => startTool(tool.name)}
            />
          ))}
        </List>
      )}
      {openTool && <ToolSheet gatewayId={gatewayId} tool={openTool} onChange={setOpenTool} />}
    </Section>
  );
}
