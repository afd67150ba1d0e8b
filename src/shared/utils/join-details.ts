/** Joins the facts of one line, such as "Mobile · (415) 555-0132". */
export function joinDetails(...details: string[]) {
  return details.filter(Boolean).join(" · ");
}
