const numberFormatter = new Intl.NumberFormat("en-US", { maximumFractionDigits: 3 });

/** "1,284" or "12.5" */
export function formatNumber(value: number): string {
  return numberFormatter.format(value);
}

/** "1 passenger" or "3 passengers" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
