export const DETAIL_SEPARATOR = " · ";

/** Joins the facts of one line, such as "9:32 AM · 18 recipients". */
export function joinDetails(...details: string[]) {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
