export function count(amount: number, noun: string): string {
  return `${amount} ${noun}${amount === 1 ? '' : 's'}`;
}

/** A number that fits a badge. */
export function badgeText(amount: number): string {
  return amount > 99 ? '99+' : String(amount);
}
