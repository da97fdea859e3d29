import { noop } from 'es-toolkit';
import type pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { notifyStatement } from './notifications';
import { runQuery, type Queryable } from './query';

/** Statements run in the order they are given, without waiting for each other's answers. */
export class Transaction implements Queryable {
  /** The time of everything that this transaction writes. */
  readonly now: number = Date.now();
  readonly afterCommit: (() => Promise<void>)[] = [];
  private readonly unanswered: Promise<unknown>[] = [];
  private readonly notices: object[] = [];

  constructor(
    private readonly client: pg.ClientBase,
    begin: Sql,
  ) {
    this.write(begin);
  }

  async query<Row>(statement: Sql): Promise<Row[]> {
    const earlier = this.unanswered.splice(0);
    const [rows] = await Promise.all([runQuery<Row>(this.client, statement), ...earlier]);
    return rows;
  }

  /** For a statement whose rows nobody needs. If it fails, so does the next query or the commit. */
  write(statement: Sql): void {
    const answer = runQuery(this.client, statement);
    answer.catch(noop);
    this.unanswered.push(answer);
  }

  /** Every server process hears the notice if, and only if, this transaction commits. */
  publish(notice: object): void {
    this.notices.push(notice);
  }

  async commit(): Promise<void> {
    if (this.notices.length > 0) this.write(notifyStatement(this.notices));
    await this.query(sql`commit`);
  }
}
