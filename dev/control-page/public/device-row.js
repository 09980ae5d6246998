import {
  createCaption,
  createCheckbox,
  createElement,
  createNumberField,
  createSelect,
} from './controls.js';

/** The parts of a device's state that a person in the home could change. */
const STATE_FIELDS = [
  { key: 'on', label: 'On', createControl: createCheckbox },
  { key: 'open', label: 'Open', createControl: createCheckbox },
  { key: 'level', label: 'Level %', createControl: createNumberField, range: { max: 100 } },
  { key: 'position', label: 'Open %', createControl: createNumberField, range: { max: 100 } },
  {
    key: 'setpoint',
    label: 'Set °C',
    createControl: createNumberField,
    range: { min: 7, max: 30, step: 0.5 },
  },
  {
    key: 'tempC',
    label: 'Air °C',
    createControl: createNumberField,
    range: { min: -40, max: 60, step: 0.1 },
  },
  { key: 'batteryPct', label: 'Battery %', createControl: createNumberField, range: { max: 100 } },
];

function describeDevice({ model, state, drawW, lastCommand }) {
  const details = [
    model,
    state.motion,
    drawW > 0 && `${Math.round(drawW)} W`,
    lastCommand && `last command: ${lastCommand.command} ${lastCommand.value ?? ''}`,
  ];
  return details.filter(Boolean).join(' · ');
}

export function createDeviceRow({ name, state, possibleRefusals }, sendChanges) {
  const caption = createCaption('');
  const stateControls = STATE_FIELDS.filter(({ key }) => key in state).map(
    ({ key, label, createControl, range }) => ({
      key,
      ...createControl(label, (value) => sendChanges({ state: { [key]: value } }), range),
    }),
  );
  const refusalSelect = createSelect(
    'Refusal',
    (refusal) => sendChanges({ refusal }),
    possibleRefusals,
  );
  const unpluggedBox = createCheckbox('Unplugged', (isUnplugged) => sendChanges({ isUnplugged }));
  const pairedBox = createCheckbox('Paired', (isPaired) => sendChanges({ isPaired }));
  const controls = [
    ...stateControls,
    ...(possibleRefusals.length > 0 ? [refusalSelect] : []),
    unpluggedBox,
    pairedBox,
  ];

  return {
    element: createElement(
      'div',
      { className: 'row', role: 'group', ariaLabel: name },
      createElement('div', {}, createElement('strong', {}, name), caption),
      ...controls.map((control) => control.element),
    ),
    update(device) {
      caption.textContent = describeDevice(device);
      for (const { key, setValue } of stateControls) setValue(device.state[key]);
      refusalSelect.setValue(device.refusal);
      unpluggedBox.setValue(device.isUnplugged);
      pairedBox.setValue(device.isPaired);
    },
  };
}
