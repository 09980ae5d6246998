import type { GatewayType } from './driver.ts';
import { zigbee2mqttGatewayType } from './zigbee2mqtt/zigbee2mqtt.ts';

/** Every kind of gateway, by its `type` in the settings file. A new driver is registered here. */
export const GATEWAY_TYPES: Record<string, GatewayType<unknown>> = {
  zigbee2mqtt: zigbee2mqttGatewayType,
};
