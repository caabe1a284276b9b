/** Returns the `fields` that differ from `original`, so that a save keeps another administrator's edits to the rest. */
export function pickChanges<Fields extends object>(original: Fields, fields: Fields): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in fields) {
    if (JSON.stringify(fields[name]) !== JSON.stringify(original[name])) changes[name] = fields[name];
  }
  return changes;
}
