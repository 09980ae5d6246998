import { noticeSchema } from '@home-energy/core/api/notices';
import type { Language } from '@home-energy/core/model/fields';
import { createUniqueName, toNameKey } from '@home-energy/core/model/names';
import { zipSync, type Zippable } from 'fflate';
import type { Database } from '../../db/database.ts';
import type { UserRow } from '../accounts/tables.ts';
import { getUser, toUser } from '../accounts/users.ts';
import { selectHomesOfUser } from '../homes/queries.ts';
import { listNotices } from '../notices/queries.ts';
import { buildHomeFiles } from './home-files.ts';
import { formatReadableText } from './readable-text.ts';
import { README_TEXTS } from './readme-texts.ts';

/** The separator that a spreadsheet in that language expects. */
const CSV_SEPARATORS: Record<Language, string> = { en: ',', fr: ';' };

async function buildAccountText(db: Database, user: UserRow): Promise<string> {
  const sessionsQuery = db.selectFrom('sessions').select('expiresAt').where('userId', '=', user.id);
  return formatReadableText({
    profile: toUser(user),
    sessions: await sessionsQuery.execute(),
    notices: noticeSchema.array().parse(await listNotices(db, user.id)),
  });
}

/** Keeps only the characters that every file system takes, so that a name is never a path. */
function toDirectoryName(homeName: string, takenNameKeys: ReadonlySet<string>): string {
  const safeName = homeName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
  return createUniqueName(safeName || 'Home', takenNameKeys);
}

export async function buildAccountArchive(
  db: Database,
  userId: string,
  nowMs: number,
): Promise<Buffer> {
  const user = await getUser(db, userId);
  const separator = CSV_SEPARATORS[user.language];
  const files: Zippable = {
    'README.txt': Buffer.from(README_TEXTS[user.language]),
    'account.txt': Buffer.from(await buildAccountText(db, user)),
  };

  const takenNameKeys = new Set<string>();
  for (const home of await selectHomesOfUser(db, userId).orderBy('homes.createdAt').execute()) {
    const directoryName = toDirectoryName(home.name, takenNameKeys);
    takenNameKeys.add(toNameKey(directoryName));
    const textsByName = await buildHomeFiles(db, { home, userId, separator, nowMs });
    for (const [name, text] of Object.entries(textsByName)) {
      files[`${directoryName}/${name}`] = Buffer.from(text);
    }
  }
  // Over twice as fast as the default level, for 5% more bytes.
  return Buffer.from(zipSync(files, { level: 2 }));
}
