import type { Protocol } from '@home-energy/core/model/device';
import type { Gateway, JobType } from '@home-energy/core/model/gateway';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import KeySquare from 'lucide-react-native/icons/key-square';
import Network from 'lucide-react-native/icons/network';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Unlink from 'lucide-react-native/icons/unlink';

export type ToolName = 'map' | 'interview' | 'discovery' | 'give' | 'take' | 'remove';

interface Tool {
  name: ToolName;
  icon: LucideIcon;
  /** The protocols whose users expect the tool. */
  protocols: Protocol[];
  /** Any one of them provides it. */
  jobTypes: JobType[];
}

const TOOLS: Tool[] = [
  { name: 'map', icon: Network, protocols: ['zigbee'], jobTypes: ['network-map'] },
  { name: 'interview', icon: RefreshCw, protocols: ['zigbee'], jobTypes: ['interview'] },
  { name: 'discovery', icon: ScanSearch, protocols: ['io'], jobTypes: ['discovery', 'rescan'] },
  { name: 'give', icon: KeyRound, protocols: ['io'], jobTypes: ['key-sharing'] },
  { name: 'take', icon: KeySquare, protocols: ['io'], jobTypes: ['key-sharing'] },
  { name: 'remove', icon: Unlink, protocols: ['zigbee', 'io', 'rts'], jobTypes: ['remove'] },
];

/** Splits the tools of a gateway's protocols by whether the gateway declares them. */
export function partitionTools(gateway: Gateway) {
  const tools = TOOLS.filter((tool) =>
    tool.protocols.some((name) => gateway.protocols.includes(name)),
  );
  const isDeclared = (tool: Tool) => tool.jobTypes.some((type) => gateway.jobTypes.includes(type));
  return {
    availableTools: tools.filter(isDeclared),
    missingTools: tools.filter((tool) => !isDeclared(tool)),
  };
}
