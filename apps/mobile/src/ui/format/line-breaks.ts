/** Uses a no-break space, so that a line never wraps between an amount and its unit. */
export function joinAmountsToUnits(text: string): string {
  return text.replace(/(\d) (mcg|mg|mL|IU|units)\b/g, '$1\u00a0$2');
}
