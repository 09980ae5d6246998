import { readdirSync, readFileSync } from 'node:fs';

const FEATURES_DIRECTORY = new URL('../../../apps/mobile/src/features/', import.meta.url);

/** Parses the declarations, because Node cannot import the components that they name. */
export function listDeclaredScreens(): string[] {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith('feature.ts'))
    .map((path) => readFileSync(new URL(path, FEATURES_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/(\w+)(?:: \{|',)\s+component:/g)])
    .map(([, name]) => name);
}

export const SIGNED_OUT_PATHS = {
  MagicLink: ['/magic-link'],
  PasswordReset: ['/reset-password'],
  SignIn: ['/sign-in'],
  SignUp: ['/sign-up'],
};

/** The paths of each screen, in groups of similar size. `{name}` stands for an id. */
export const SIGNED_IN_PATHS_BY_GROUP = {
  equipment: {
    Dashboard: ['/dashboard'],
    Devices: ['/devices'],
    DeviceDetail: [
      '/devices/{Kitchen shutter}',
      '/devices/{Office blind}',
      '/devices/{Living room light}',
      '/devices/{Living room heating}',
      '/devices/{Dishwasher}',
      '/devices/{Grid meter}',
    ],
    EditDevice: ['/devices/{Kitchen shutter}/edit'],
    GroupFavourite: ['/group-favourite'],
    AddDevice: ['/add-device'],
    Pairing: [
      '/add-device/zigbee?gatewayId=simulated-zigbee',
      '/add-device/io?gatewayId=simulated-io',
      '/add-device/rts?gatewayId=simulated-rts',
    ],
    DeviceTools: ['/device-tools'],
    DeviceChoice: ['/device-tools/devices?gatewayId=simulated-zigbee&tool=remove'],
    NetworkMap: ['/device-tools/network-map?gatewayId=simulated-zigbee'],
  },
  automation: {
    Automate: ['/automate', '/automate?section=automations', '/automate?section=calendar'],
    Scenario: ['/scenarios/{scenarioId}'],
    ScenarioEditor: ['/scenario-editor?scenarioId={scenarioId}'],
    Automation: ['/automations/{automationId}'],
    AutomationEditor: ['/automation-editor?automationId={automationId}'],
    RoutineEditor: ['/routine-editor'],
    Activity: ['/activity'],
    Run: ['/runs/{runId}'],
  },
  energy: {
    Energy: ['/energy', '/energy?unit=month'],
    Tariff: ['/energy/tariff'],
    TariffEditor: ['/energy/tariff/edit'],
    Imports: ['/energy/import'],
    EnergyExport: ['/energy/export'],
    Diagnosis: ['/energy/diagnosis'],
    DiagnosisForm: ['/energy/diagnosis/new'],
    Scheduling: ['/energy/scheduling'],
    LoadEditor: ['/energy/scheduling/{Dishwasher}'],
    Savings: ['/energy/savings'],
    ComparedTariff: ['/energy/savings/tariff'],
  },
  home: {
    HomePicker: ['/homes'],
    AddHome: ['/homes/add'],
    Settings: ['/settings'],
    HomeSettings: ['/settings/home'],
    HomeDetails: ['/settings/home/details'],
    Rooms: ['/settings/home/rooms'],
    People: ['/settings/home/people'],
    Transfer: ['/settings/home/transfer'],
    MoveOut: ['/settings/home/move-out'],
    ReplaceHub: ['/settings/home/replace-hub'],
    ResetHome: ['/settings/home/reset'],
    DeleteHome: ['/settings/home/delete'],
  },
  account: {
    News: ['/news'],
    Article: ['/news/{itemId}'],
    Notices: ['/notices'],
    Invitations: ['/invitations'],
    AccountSettings: ['/settings/account'],
    Profile: ['/settings/account/profile'],
    ChangePassword: ['/settings/account/password'],
    ConfirmEmail: ['/confirm-email'],
    NotificationSettings: ['/settings/account/notifications'],
    YourData: ['/settings/account/data'],
    DeleteAccount: ['/settings/account/delete'],
    Credits: ['/credits'],
  },
};
