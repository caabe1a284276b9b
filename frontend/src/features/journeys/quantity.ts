import { z } from "zod";

// A quantity is a decimal string in the API's format, such as "12.5". Arithmetic uses integer thousandths.
const THOUSANDTHS_PER_UNIT = 1000;
const MAX_DECIMAL_PLACES = 3;
const MAX_WHOLE_PART = 999_999_999;
const QUANTITY_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_COMMA_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

export const PLAN_TOLERANCE_PERCENT = 5;

type ParsedQuantity = { quantity: string; errorMessage?: undefined } | { quantity?: undefined; errorMessage: string };

function toThousandths(quantity: string): number {
  return Math.round(Number(quantity) * THOUSANDTHS_PER_UNIT);
}

function fromThousandths(thousandths: number): string {
  return String(thousandths / THOUSANDTHS_PER_UNIT);
}

function normalizeQuantity(quantity: string): string {
  return fromThousandths(toThousandths(quantity));
}

/** Returns both values of a text whose comma may separate thousands or decimals, such as "1,200", and otherwise none. */
export function listAmbiguousValues(text: string): string[] {
  if (!AMBIGUOUS_COMMA_PATTERN.test(text.trim())) return [];
  return [text.replace(",", ""), text.replace(",", ".")].map(normalizeQuantity);
}

/** Parses typed text with a decimal comma or point. Zero is valid. */
export function parseQuantity(text: string): ParsedQuantity {
  if (text.trim() === "") return { errorMessage: "Enter the quantity." };
  const ambiguousValues = listAmbiguousValues(text);
  if (ambiguousValues.length > 0) return { errorMessage: `Do you mean ${ambiguousValues.join(" or ")}?` };

  const match = QUANTITY_PATTERN.exec(text.trim());
  if (!match) return { errorMessage: "Enter a number such as 1200 or 12.5." };
  const [, wholeDigits = "", decimalDigits = ""] = match;
  if (decimalDigits.length > MAX_DECIMAL_PLACES) {
    return { errorMessage: `Use at most ${MAX_DECIMAL_PLACES} decimal places.` };
  }
  if (Number(wholeDigits) > MAX_WHOLE_PART) return { errorMessage: "This quantity is too large." };
  return { quantity: normalizeQuantity(`${wholeDigits}.${decimalDigits}`) };
}

/** A form field that takes typed text and outputs a quantity. */
export const quantitySchema = z.string().transform((text, context) => {
  const { quantity, errorMessage } = parseQuantity(text);
  if (quantity !== undefined) return quantity;
  context.addIssue({ code: "custom", message: errorMessage });
  return z.NEVER;
});

/** "1200 bags" or "2.5 t". There is no thousands separator, because a comma can be read as a decimal one. */
export function formatQuantity(quantity: string, unit: string): string {
  return `${normalizeQuantity(quantity)} ${unit}`;
}

/** Whether `quantity` differs from `plannedQuantity` by more than PLAN_TOLERANCE_PERCENT. */
export function isOffPlan(quantity: string, plannedQuantity: string): boolean {
  const plannedThousandths = toThousandths(plannedQuantity);
  return Math.abs(toThousandths(quantity) - plannedThousandths) * 100 > plannedThousandths * PLAN_TOLERANCE_PERCENT;
}

/** "As planned", "10% below plan" or "5.1% above plan". It rounds up, so that "5%" is always within the tolerance. */
export function describePlanDeviation(quantity: string, plannedQuantity: string): string {
  const plannedThousandths = toThousandths(plannedQuantity);
  const difference = toThousandths(quantity) - plannedThousandths;
  if (difference === 0) return "As planned";
  const percent = Math.ceil((Math.abs(difference) * 1000) / plannedThousandths) / 10;
  return `${percent}% ${difference < 0 ? "below" : "above"} plan`;
}

/** "8 short" or "2 over", or null if the quantities are equal. */
export function describeDifference(quantity: string, expectedQuantity: string): string | null {
  const difference = toThousandths(quantity) - toThousandths(expectedQuantity);
  if (difference === 0) return null;
  return `${fromThousandths(Math.abs(difference))} ${difference < 0 ? "short" : "over"}`;
}

/** Adds `stepCount` steps and stops at zero. A step is 1, or 0.1 if `plannedQuantity` has decimals. */
export function stepQuantity(quantity: string, stepCount: number, plannedQuantity: string): string {
  const step = Number.isInteger(Number(plannedQuantity)) ? THOUSANDTHS_PER_UNIT : THOUSANDTHS_PER_UNIT / 10;
  return fromThousandths(Math.max(toThousandths(quantity) + stepCount * step, 0));
}
