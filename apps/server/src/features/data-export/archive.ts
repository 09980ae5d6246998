import type { Language } from '@home-energy/core/model/fields';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import { zipSync, type Zippable } from 'fflate';
import type { Database } from '../../db/database.ts';
import type { UserRow } from '../accounts/tables.ts';
import { getUser, toUser } from '../accounts/users.ts';
import { selectHomesOfUser } from '../homes/queries.ts';
import { listNotices } from '../notices/queries.ts';
import { accountFileSchema } from './file-schemas.ts';
import { buildHomeFiles } from './home-files.ts';
import type { ArchiveLocale } from './locales/archive-locale.ts';
import { ENGLISH } from './locales/en.ts';
import { FRENCH } from './locales/fr.ts';
import { formatReadableText } from './readable-text.ts';

const LOCALES: Record<Language, ArchiveLocale> = { en: ENGLISH, fr: FRENCH };

async function readAccount(db: Database, user: UserRow) {
  const sessionsQuery = db.selectFrom('sessions').select('expiresAt').where('userId', '=', user.id);
  return accountFileSchema.parse({
    profile: toUser(user),
    sessions: await sessionsQuery.execute(),
    notices: await listNotices(db, user.id),
  });
}

/** Keeps only the characters that every file system takes, so that a name is never a path. */
function toSafeName(homeName: string): string {
  return homeName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
}

export async function buildAccountArchive(
  db: Database,
  userId: string,
  nowMs: number,
): Promise<Buffer> {
  const user = await getUser(db, userId);
  const locale = LOCALES[user.language];
  const accountText = formatReadableText(await readAccount(db, user), locale);
  const files: Zippable = {
    [locale.fileNames.readme]: Buffer.from(locale.readmeText),
    [locale.fileNames.account]: Buffer.from(accountText),
  };

  const takenNameKeys = new Set<string>();
  for (const home of await selectHomesOfUser(db, userId).orderBy('homes.createdAt').execute()) {
    const safeName = toSafeName(home.name) || locale.defaultDirectoryName;
    const directoryName = createUniqueName(safeName, takenNameKeys);
    takenNameKeys.add(toNameKey(directoryName));
    const textsByName = await buildHomeFiles(db, { home, userId, locale, nowMs });
    for (const [name, text] of Object.entries(textsByName)) {
      files[`${directoryName}/${name}`] = Buffer.from(text);
    }
  }
  // Over twice as fast as the default level, for 5% more bytes.
  return Buffer.from(zipSync(files, { level: 2 }));
}
