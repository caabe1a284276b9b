import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { isIdConflict } from "./id-conflict";

interface WriteCalls<Row> {
  createRecord(): Promise<Row>;
  updateRecord(): Promise<Row>;
}

interface Upsert {
  recordId: string;
  upsertRecord<Row>(calls: WriteCalls<Row>): Promise<Row>;
}

/** Makes every save of a form write to one record, whichever replies were lost. */
export function useUpsert(existingId: string | undefined): Upsert {
  const [recordId] = useState(() => existingId ?? randomUUID());
  const isStoredRef = useRef(existingId !== undefined);

  async function upsertRecord<Row>({ createRecord, updateRecord }: WriteCalls<Row>): Promise<Row> {
    if (isStoredRef.current) return updateRecord();
    try {
      const record = await createRecord();
      isStoredRef.current = true;
      return record;
    } catch (error) {
      if (!isIdConflict(error)) throw error;
      isStoredRef.current = true;
      return updateRecord();
    }
  }

  return { recordId, upsertRecord };
}
