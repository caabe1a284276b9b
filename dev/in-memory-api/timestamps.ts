/** Returns `time` ("07:42" or "07:42:15") on the date that tests start, with the company's offset. */
export function buildTimestamp(time: string): string {
  const [hours, minutes, seconds = "00"] = time.split(":");
  return `2027-01-08T${hours}:${minutes}:${seconds}+05:30`;
}
