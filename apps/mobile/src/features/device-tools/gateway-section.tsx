import type { Gateway } from '@home-energy/core/model/gateway';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../app/navigation.ts';
import { useConnection } from '../../data/index.ts';
import { Badge, List, ListRow, Section, useFormat } from '../../ui/index.ts';
import { KeySharingSheet } from './key-sharing-sheet.tsx';
import { partitionTools, type ToolName } from './tools.ts';

export function GatewaySection({ gateway, name }: { gateway: Gateway; name: string }) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const navigation = useAppNavigation();
  const { canControl } = useConnection();
  const [keyDirection, setKeyDirection] = useState<'give' | 'take'>();
  const { id: gatewayId, online } = gateway;
  const { availableTools, missingTools } = partitionTools(gateway);
  const missingTasks = new Set(
    missingTools.map((tool) => t(`deviceTools.tools.${tool.name}.task`)),
  );

  function openTool(tool: ToolName) {
    switch (tool) {
      case 'map':
        return navigation.navigate('NetworkMap', { gatewayId });
      case 'discovery':
        return navigation.navigate('Pairing', { gatewayId, protocol: 'io' });
      case 'interview':
      case 'remove':
        return navigation.navigate('DeviceChoice', { gatewayId, tool });
      case 'give':
      case 'take':
        return setKeyDirection(tool);
    }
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
              onPress={() => openTool(tool.name)}
            />
          ))}
        </List>
      )}
      {keyDirection && (
        <KeySharingSheet
          gatewayId={gatewayId}
          direction={keyDirection}
          onClose={() => setKeyDirection(undefined)}
        />
      )}
    </Section>
  );
}
