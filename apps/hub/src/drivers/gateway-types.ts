import type { GatewayType } from './driver.ts';
import { espsomfyGatewayType } from './espsomfy/espsomfy.ts';
import { klf200GatewayType } from './klf200/klf200.ts';
import { overkizGatewayType } from './overkiz/overkiz.ts';
import { shellyGatewayType } from './shelly/shelly.ts';
import { zigbee2mqttGatewayType } from './zigbee2mqtt/zigbee2mqtt.ts';

/** Every kind of gateway, by its `type` in the settings file. A new driver is registered here. */
export const GATEWAY_TYPES: Record<string, GatewayType<unknown>> = {
  zigbee2mqtt: zigbee2mqttGatewayType,
  overkiz: overkizGatewayType,
  klf200: klf200GatewayType,
  espsomfy: espsomfyGatewayType,
  shelly: shellyGatewayType,
};
