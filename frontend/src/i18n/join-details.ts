import { i18next } from '.';

const RIGHT_TO_LEFT_MARK = '\u200f';

/** Joins the parts of a subtitle with a middle dot, and leaves out the missing ones. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  // Without the mark, a Latin name and the number after it would form one left-to-right run.
  const separator = i18next.language === 'ar' ? `${RIGHT_TO_LEFT_MARK} · ` : ' · ';
  return details.filter(Boolean).join(separator);
}
