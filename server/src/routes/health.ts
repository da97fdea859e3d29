import sql from 'sql-template-tag';
import { openRoute, type Route } from './route';

export const healthRoutes: Route[] = [
  openRoute('GET /health', async ({ context }) => {
    await context.db.query(sql`select`);
    return { ok: true };
  }),
];
