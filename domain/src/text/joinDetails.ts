/** Joins the non-empty `details` with middle dots: "Outdoor ice · 1.2 km". */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
