import sql from 'sql-template-tag';
import type { Context } from '../../context';

export interface Report {
  createdAt: number;
  reporter: string;
  reported: string;
  reportedId: string;
  reason: string;
  text: string | null;
  photoUrl: string | null;
}

export function listReports({ db }: Context): Promise<Report[]> {
  return db.query<Report>(sql`
    select created_at as "createdAt", reported_id as "reportedId", reason,
      (select username from username_index where uid = reports.uid) as reporter,
      (select username from username_index where uid = reported_id) as reported,
      text, photo_url as "photoUrl"
    from reports left join messages on messages.id = message_id and sender_id = reported_id
    order by reports.id`);
}
