import type { Language } from '@home-energy/core/model/fields';
import type { Database } from '../../db/database.ts';
import type { Mail } from '../../ports/mailer.ts';
import { createMailQueue } from '../../runtime/mail-queue.ts';
import type { Runtime } from '../../runtime/runtime.ts';
import { selectMembers } from '../people/queries.ts';

type Incident = { type: 'hub-offline' } | { type: 'keep-on-off'; deviceName: string };
type MailText = Omit<Mail, 'to'>;

interface AlertTexts {
  describeHubOffline(homeName: string): MailText;
  describeKeepOnOff(homeName: string, deviceName: string): MailText;
}

export const ALERT_TEXTS: Record<Language, AlertTexts> = {
  en: {
    describeHubOffline: (homeName) => ({
      subject: `${homeName}: your hub is offline`,
      text: `The hub of “${homeName}” has been unreachable for 30 minutes. Until it is back, you cannot control devices from the app, and routines and automations do not run.\n\nCheck its power and the home’s internet connection.`,
    }),
    describeKeepOnOff: (homeName, deviceName) => ({
      subject: `${homeName}: “${deviceName}” is off`,
      text: `“${deviceName}” should stay on, but it is off. This can happen after a power cut.\n\nYou can switch it back on from the app.`,
    }),
  },
  fr: {
    describeHubOffline: (homeName) => ({
      subject: `${homeName} : votre box est hors ligne`,
      text: `La box de « ${homeName} » est injoignable depuis 30 minutes. En attendant son retour, vous ne pouvez pas piloter vos appareils depuis l’application, et les routines et automatismes ne s’exécutent pas.\n\nVérifiez son alimentation et la connexion à Internet du logement.`,
    }),
    describeKeepOnOff: (homeName, deviceName) => ({
      subject: `${homeName} : l’appareil « ${deviceName} » est éteint`,
      text: `L’appareil « ${deviceName} » doit rester allumé, mais il est éteint. Cela peut arriver après une coupure de courant.\n\nVous pouvez le rallumer depuis l’application.`,
    }),
  },
};

/** Returns a function that mails an incident to whoever owns the home when the mail is sent. */
export function createAlertMails(runtime: Runtime) {
  const { db, settings } = runtime;

  const queue = createMailQueue<Incident & { homeId: string }>(
    runtime,
    'alert',
    async (incident) => {
      const owner = await selectMembers(db, incident.homeId)
        .innerJoin('homes', 'homes.id', 'memberships.homeId')
        .select(['language', 'homes.name as homeName'])
        .where('role', '=', 'owner')
        .executeTakeFirst();
      if (!owner) return null;

      const texts = ALERT_TEXTS[owner.language];
      const { subject, text } =
        incident.type === 'hub-offline'
          ? texts.describeHubOffline(owner.homeName)
          : texts.describeKeepOnOff(owner.homeName, incident.deviceName);
      return { to: owner.email, subject, text: `${text}\n\n${settings.publicUrl}` };
    },
  );

  return function mailOwner(transaction: Database, homeId: string, incident: Incident) {
    return queue.schedule(transaction, { ...incident, homeId }, { homeId });
  };
}

export type MailOwner = ReturnType<typeof createAlertMails>;
