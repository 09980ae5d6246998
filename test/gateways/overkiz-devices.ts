export const OVERKIZ_PIN = '2001-4455-9087';

export type OverkizFixture = ReturnType<typeof createOverkizDevice>;
type States = Record<string, unknown>;

/** A name without a namespace is in `core`. */
export function toStateList(states: States) {
  return Object.entries(states).map(([name, value]) => ({
    name: name.includes(':') ? `${name}State` : `core:${name}State`,
    value,
  }));
}

/** A command is "name", "name/1" with its parameter count, or "name/*" with an optional one. */
function parseCommand(text: string) {
  const [commandName, parameters = '0'] = text.split('/');
  return parameters === '*'
    ? { commandName, nparams: 0, paramsSig: '*p1' }
    : { commandName, nparams: Number(parameters) };
}

/** An entry of `/setup`. `protocol` and `address` let tests pass it as a device address. */
export function createOverkizDevice(
  id: `${'io' | 'rts'}/${string}`,
  uiClass: string,
  commands: string[],
  states: States = {},
) {
  const [protocol, number] = id.split('/') as ['io' | 'rts', string];
  const deviceURL = `${protocol}://${OVERKIZ_PIN}/${number}`;
  return {
    protocol,
    address: deviceURL,
    deviceURL,
    label: `${uiClass} ${number}`,
    available: true,
    definition: { uiClass, commands: commands.map(parseCommand) },
    states: toStateList(states),
  };
}

const COVER_COMMANDS = ['open', 'close', 'stop', 'my', 'setClosure/1'];
const RTS_COMMANDS = ['open/*', 'close/*', 'stop/*', 'my/*'];

export const createIoShutter = (number: number, states: States = { Closure: 30 }) =>
  createOverkizDevice(`io/${number}`, 'RollerShutter', COVER_COMMANDS, states);
export const createRtsShutter = (number: number) =>
  createOverkizDevice(`rts/${number}`, 'RollerShutter', RTS_COMMANDS);

export const IO_SHUTTER = createIoShutter(101);
export const RTS_SHUTTER = createRtsShutter(102);
export const AWNING = createOverkizDevice(
  'io/103',
  'Awning',
  [...COVER_COMMANDS, 'deploy', 'undeploy', 'setDeployment/1'],
  { Deployment: 20 },
);
export const DIMMER = createOverkizDevice('io/104', 'Light', ['on', 'off', 'setIntensity/1'], {
  OnOff: 'off',
  LightIntensity: 0,
});
export const VALVE = createOverkizDevice('io/105#1', 'HeatingSystem', ['setDerogation/2'], {
  TargetTemperature: 17,
  BatteryLevel: 64,
  MinSetpoint: 5,
  MaxSetpoint: 26,
});
export const VALVE_SENSOR = createOverkizDevice('io/105#2', 'TemperatureSensor', [], {
  Temperature: 19.30000000000001,
});
export const HEATER_METER = createOverkizDevice('io/106#5', 'ElectricitySensor', [], {
  ElectricEnergyConsumption: 81_000,
});
export const RTS_LIGHT = createOverkizDevice('rts/107', 'Light', ['on/*', 'off/*']);

export const OVERKIZ_DEVICES = [
  IO_SHUTTER,
  RTS_SHUTTER,
  AWNING,
  DIMMER,
  VALVE,
  VALVE_SENSOR,
  HEATER_METER,
  RTS_LIGHT,
];
