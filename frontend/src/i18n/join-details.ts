/** Joins the parts of a subtitle with a middle dot, and leaves out the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
