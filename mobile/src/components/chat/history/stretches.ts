import { chunk } from 'es-toolkit';
import type { Row } from './rows';

/** Rows that the list places as one item, since placing costs several times what drawing one does. */
export type Stretch = Row[];

/** Half a page. The list takes one each tenth of a second at most, which must outrun a fling. */
const STRETCH_ROWS = 25;
/** What the header, the composer and the room for typing dots take of the window, at least. */
const AROUND_LIST = 140;

interface Size {
  width: number;
  height: number;
}

/** Headings come just before their message, so those that a message gains later stay above a cut. */
function positionOf({ kind, message: { serverAt = Infinity } }: Row): number {
  return kind === 'bubble' || kind === 'system' ? serverAt : serverAt - 0.5;
}

function countBefore(rows: Row[], position: number): number {
  const index = rows.findIndex((row) => positionOf(row) >= position);
  return index < 0 ? rows.length : index;
}

/** On the low side, so that no blank shows while the rows above are on their way. */
function roughHeight({ kind, message, endsRun }: Row, width: number): number {
  const extraLines = Math.floor((message.text.length * 9) / width);
  return kind === 'bubble' ? 48 + 22 * extraLines + (endsRun ? 9 : 0) : 18;
}

/** Leaves just enough rows below it to fill the screen, so that a chat opens on no more than those. */
function cutAboveLastScreen(rows: Row[], window: Size): number {
  let cut = 0;
  let filled = 0;
  for (const row of rows.slice(0, countBefore(rows, Infinity)).reverse()) {
    cut = positionOf(row);
    filled += roughHeight(row, window.width);
    if (filled >= window.height - AROUND_LIST) break;
  }
  return cut;
}

/** Where the stretch that ends at this cut starts, if any rows come before it. */
export function cutBefore(rows: Row[], cut: number): number | undefined {
  const count = countBefore(rows, cut);
  const leavesFew = count < 1.5 * STRETCH_ROWS;
  return count > 0 ? positionOf(rows[leavesFew ? 0 : count - STRETCH_ROWS]!) : undefined;
}

/** From the row to land on, or from higher up if what follows it would not fill the screen. */
export function openingCuts(rows: Row[], landing: Row | undefined, window: Size): number[] {
  const lastScreen = cutAboveLastScreen(rows, window);
  const cut = landing ? positionOf(landing) : lastScreen;
  return lastScreen < cut ? [lastScreen, cut] : [cut];
}

/** Whether a jump, or a reset after a long absence, has put other rows in place of those cut. */
export function wereReplaced(rows: Row[], firstCut: number, hasOlder: boolean): boolean {
  const [from, to] = [positionOf(rows[0]!), positionOf(rows.at(-1)!)];
  return to < firstCut || (hasOlder && from > firstCut && from < Infinity);
}

/** Leaves out the rows before the first cut. */
export function cutIntoStretches(rows: Row[], cuts: number[]): Stretch[] {
  const parts: Row[][] = [];
  for (const row of rows) {
    while (parts.length < cuts.length && positionOf(row) >= cuts[parts.length]!) parts.push([]);
    parts.at(-1)?.push(row);
  }
  const newest = parts.pop() ?? [];
  return [...parts.filter((part) => part.length > 0), ...chunk(newest, STRETCH_ROWS)];
}
