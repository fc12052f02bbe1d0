/** "Hot wax · waxed 29 Dec", from the parts that are present. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
