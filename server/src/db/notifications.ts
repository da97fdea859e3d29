import sql, { type Sql } from 'sql-template-tag';

export const CHANNEL = 'linnet';

// A notification holds under 8,000 bytes; the rest is room for the piece's number.
const pieceBuffer = new Uint8Array(7980);
const encoder = new TextEncoder();

/**
 * Cuts text into pieces that count down to 0. The numbers mark the end, and keep PostgreSQL from
 * merging two pieces that happen to be equal.
 */
export function cutIntoPieces(text: string): string[] {
  const pieces: string[] = [];
  for (let rest = text; rest !== '';) {
    const { read } = encoder.encodeInto(rest, pieceBuffer);
    pieces.push(rest.slice(0, read));
    rest = rest.slice(read);
  }
  return pieces.map((piece, index) => `${pieces.length - 1 - index} ${piece}`);
}

/** One transaction's notifications arrive together and in order, so pieces never interleave. */
export function joinPieces(onText: (text: string) => void): (piece: string) => void {
  let text = '';
  return (piece) => {
    text += piece.slice(piece.indexOf(' ') + 1);
    if (!piece.startsWith('0 ')) return;
    const whole = text;
    text = '';
    onText(whole);
  };
}

export function notifyStatement(notices: object[]): Sql {
  const pieces = cutIntoPieces(JSON.stringify(notices));
  // JSON has no raw line break, and joining on one spares escaping the pieces as an array.
  return sql`
    select pg_notify(${CHANNEL}, piece) from string_to_table(${pieces.join('\n')}, chr(10)) piece`;
}
