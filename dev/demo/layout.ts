import type { HomeLayout } from '../home-layout.ts';
import type { DeviceSpec } from '../simulator/models.ts';

export const DEMO_HOME = {
  name: 'Simulated home',
  timezone: 'Europe/Paris',
  gridZone: 'FR',
};
/** Lyon. */
export const DEMO_COORDINATES = { latitude: 45.76, longitude: 4.84 };

export const DEMO_LAYOUT: HomeLayout = {
  roomsByZone: {
    'Ground floor': ['Living room', 'Kitchen', 'Utility room'],
    Upstairs: ['Bedroom', 'Office'],
    Outside: ['Terrace'],
  },
  devices: [
    {
      room: 'Living room',
      name: 'Living room light',
      model: 'dimmer',
      state: { on: true, level: 60 },
      loadW: 30,
      starred: true,
    },
    {
      room: 'Living room',
      name: 'Terrace shutter',
      model: 'io-shutter',
      doorContact: 'Terrace door',
      starred: true,
    },
    { room: 'Living room', name: 'Terrace door', model: 'door-contact' },
    { room: 'Living room', name: 'Living room heating', model: 'thermostat', starred: true },

    { room: 'Kitchen', name: 'Kitchen light', model: 'switch', loadW: 20 },
    { room: 'Kitchen', name: 'Kitchen shutter', model: 'rts-shutter', favouritePosition: 40 },
    { room: 'Kitchen', name: 'Dishwasher', model: 'plug', loadW: 1000 },

    { room: 'Bedroom', name: 'Bedside lamp', model: 'dimmer', loadW: 8 },
    { room: 'Bedroom', name: 'Bedroom shutter', model: 'rts-shutter', favouritePosition: 20 },
    { room: 'Bedroom', name: 'Bedroom radiator', model: 'sleeping-valve' },
    { room: 'Bedroom', name: 'Bedroom window', model: 'door-contact' },

    { room: 'Office', name: 'Office shutter', model: 'rts-shutter', favouritePosition: 50 },
    { room: 'Office', name: 'Office blind', model: 'zigbee-blind', state: { position: 65 } },
    { room: 'Office', name: 'Roof window', model: 'io-window' },

    { room: 'Utility room', name: 'Water heater', model: 'water-heater', starred: true },
    { room: 'Utility room', name: 'Washing machine', model: 'plug', loadW: 800 },
    { room: 'Utility room', name: 'Freezer', model: 'freezer', settings: { keepOn: true } },
    { room: 'Utility room', name: 'Grid meter', model: 'grid-meter' },
    { room: 'Utility room', name: 'Solar roof', model: 'solar-meter' },

    {
      room: 'Terrace',
      name: 'Awning',
      model: 'io-shutter',
      state: { position: 0 },
      traits: { model: 'Simulated awning', defaultCoverType: 'awning' },
    },
    { room: 'Terrace', name: 'Outdoor sensor', model: 'thermometer', state: { tempC: 12.5 } },

    { name: 'New plug', model: 'plug', paired: false },
    { name: 'New shutter', model: 'io-shutter', paired: false },
  ],
};

export const SPARE_HUB_DEVICES: DeviceSpec[] = [
  { name: 'Dimmer', model: 'dimmer', loadW: 30, paired: false },
  { name: 'Plug', model: 'plug', paired: false },
  { name: 'Thermostat', model: 'thermostat', paired: false },
  { name: 'Shutter', model: 'io-shutter', paired: false },
  { name: 'Window', model: 'io-window', paired: false },
];
