export { StarredDevices } from './list/starred-devices.tsx';
export { CommandEditor, createDefaultCommand, isControllable } from './parts/command-editor.tsx';
export { describeCommand, describeCommandFailure } from './parts/describe-command.ts';
export { describeState, joinPhrases } from './parts/describe-state.ts';
export { DeviceIcon, getDeviceIcon } from './parts/device-icon.tsx';
export { DevicePicker, useDeviceOptions, type DeviceOption } from './parts/device-picker.tsx';
export { SetpointStepper } from './parts/setpoint-stepper.tsx';
export { useMeterRoleOptions } from './settings/meter-role.tsx';
export { isUsed, UsageList } from './settings/usage-list.tsx';
