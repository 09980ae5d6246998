import { createCaption, createCheckbox, createElement, createNumberField } from './controls.js';
import { createDeviceRow } from './device-row.js';

const POWER_FIELD = { required: false, max: 20000, placeholder: 'auto' };

function describeHub({ serial, claimCode, ambientPower }) {
  return [
    `Serial ${serial}`,
    `claim code ${claimCode}`,
    `sun ${Math.round(ambientPower.solarW)} W`,
    `base load ${Math.round(ambientPower.baseLoadW)} W`,
  ].join(' · ');
}

export function createHubSection({ label, serial, gateways }, sendRequest) {
  const hubPath = `hubs/${serial}`;
  const sendChanges = (changes) => sendRequest('PATCH', hubPath, changes);
  const caption = createCaption('');
  const controlsByKey = {
    isLinkCut: createCheckbox('Unplug from the internet', (isLinkCut) =>
      sendChanges({ isLinkCut }),
    ),
    dropsAcks: createCheckbox('Drop acks', (dropsAcks) => sendChanges({ dropsAcks })),
    solarW: createNumberField('Sun W', (solarW) => sendChanges({ solarW }), POWER_FIELD),
    baseLoadW: createNumberField(
      'Base load W',
      (baseLoadW) => sendChanges({ baseLoadW }),
      POWER_FIELD,
    ),
  };
  const restartButton = createElement(
    'button',
    { onclick: () => sendRequest('POST', `${hubPath}/restart`, {}) },
    'Restart hub',
  );
  const controlElements = Object.values(controlsByKey).map((control) => control.element);
  const gatewayBoxes = gateways.map(({ protocol }) =>
    createCheckbox(`${protocol} gateway online`, (isOnline) =>
      sendChanges({ gateway: { protocol, isOnline } }),
    ),
  );
  const card = createElement(
    'div',
    { className: 'card' },
    createElement('div', { className: 'row' }, ...controlElements, restartButton),
    createElement('div', { className: 'row' }, ...gatewayBoxes.map((box) => box.element)),
  );
  const rowsByName = new Map();

  function addDeviceRow(device) {
    const devicePath = `${hubPath}/devices/${encodeURIComponent(device.name)}`;
    const row = createDeviceRow(device, (changes) => sendRequest('PATCH', devicePath, changes));
    rowsByName.set(device.name, row);
    card.append(row.element);
    return row;
  }

  return {
    element: createElement(
      'section',
      { ariaLabel: label },
      createElement('h2', {}, label),
      caption,
      card,
    ),
    update(hub) {
      // Rewriting the same text would clear a selection of the serial or the claim code.
      if (caption.textContent !== describeHub(hub)) caption.textContent = describeHub(hub);
      for (const [key, control] of Object.entries(controlsByKey)) control.setValue(hub[key]);
      hub.gateways.forEach(({ isOnline }, index) => gatewayBoxes[index].setValue(isOnline));
      for (const device of hub.devices) {
        const row = rowsByName.get(device.name) ?? addDeviceRow(device);
        row.update(device);
      }
    },
  };
}
