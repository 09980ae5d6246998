import type { Device } from '@home-energy/core/api/devices';

export const isContact = ({ traits }: Device) => traits.contact === true;
export const isCover = ({ kind }: Device) => kind === 'cover';
export const isThermostat = ({ kind }: Device) => kind === 'thermostat';
/** A plug or relay that a rule or a plan may switch off. */
export const isSwitchableLoad = ({ kind, keepOn }: Device) => kind === 'switch' && !keepOn;
