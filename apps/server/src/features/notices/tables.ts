import type { NoticeContent } from '@home-energy/core/api/notices';
import type { Generated, GeneratedAlways } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface NoticeTables {
  notices: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    userId: string;
    homeId: string;
    content: JsonColumn<NoticeContent>;
    isRead: Generated<boolean>;
    createdAt: string;
  };
}
