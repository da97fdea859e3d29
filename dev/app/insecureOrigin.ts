/** Browsers withhold `randomUUID` from a plain http address on the network, as a phone would use. */
export function supplyRandomUuid(): void {
  const hexDigit = (): string => Math.floor(Math.random() * 16).toString(16);
  crypto.randomUUID ??= () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', hexDigit) as ReturnType<
      Crypto['randomUUID']
    >;
}
