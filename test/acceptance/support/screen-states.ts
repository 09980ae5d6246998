/**
 * Sheets, dialogs and form errors, by the groups of `SIGNED_IN_PATHS_BY_GROUP`. Each entry is a
 * path, then the French names of the buttons that lead to the state.
 */
export const TAP_SEQUENCES_BY_GROUP: Record<string, [path: string, ...buttonNames: string[]][]> = {
  equipment: [
    ['/devices/{Kitchen shutter}', 'Position favorite'],
    ['/devices/{Kitchen shutter}', 'Temps de course'],
    ['/devices/{Kitchen shutter}', 'Supprimer l’appareil'],
    ['/devices/{Dishwasher}', 'Rôle du compteur'],
    ['/device-tools', 'Recevoir une clé IO'],
  ],
  automation: [
    ['/dashboard', 'Prévoir une absence'],
    ['/automate?section=automations', 'Chauffe-eau sur le surplus solaire', 'Créer'],
    ['/automate?section=calendar', 'Températures des modes'],
    ['/scenario-editor', 'Ouvrir ou fermer en groupe'],
    ['/scenario-editor', 'Ajouter une action'],
  ],
  energy: [
    ['/energy?unit=month', 'Janvier 2027'],
    ['/energy/scheduling', 'Puissance souscrite'],
  ],
  home: [
    ['/homes/add', 'Ajouter un logement'],
    ['/settings/home', 'Position'],
    ['/settings/home/rooms', 'Ajouter une pièce', 'Appareils de cette pièce'],
    ['/settings/home/people', 'Changer d’installateur', 'Envoyer l’invitation'],
    ['/settings/home/people', 'Sam Martin', 'Retirer de ce logement'],
  ],
  account: [['/settings/account/password', 'Changer de mot de passe']],
};

/** A screen of cards, a list and a form. The others draw a failure or an outage in the same ways. */
export const FAILURE_PATHS = ['/dashboard', '/devices', '/settings/home/move-out'];

/** Audited in a home without devices, rules or readings. */
export const EMPTY_HOME_PATHS = ['/automate', '/energy', '/energy/savings', ...FAILURE_PATHS];
