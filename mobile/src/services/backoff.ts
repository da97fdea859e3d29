const FIRST_WAIT = 1000;
const LONGEST_WAIT = 8000;

/** How long to wait after a run of failures. Jitter keeps devices from coming back all at once. */
export function backoff(failures: number): number {
  return Math.min(FIRST_WAIT * 2 ** (failures - 1), LONGEST_WAIT) * (0.5 + Math.random() / 2);
}
