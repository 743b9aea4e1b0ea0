import { MAX_BATCH_RECORD_COUNT, MAX_BODY_BYTES, type SealedRecord } from './contract';

/** An upper bound for the JSON around one record's `data`, including the request's own braces. */
const RECORD_OVERHEAD_BYTES = 128;

/** Splits `records`, in order, into batches within the count and body limits of a push. */
export function splitIntoPushBatches(records: readonly SealedRecord[]): SealedRecord[][] {
  const batches: SealedRecord[][] = [];
  let batchBytes = 0;
  for (const record of records) {
    const batch = batches.at(-1);
    const recordBytes = record.data.length + RECORD_OVERHEAD_BYTES;
    if (
      batch &&
      batch.length < MAX_BATCH_RECORD_COUNT &&
      batchBytes + recordBytes <= MAX_BODY_BYTES
    ) {
      batch.push(record);
      batchBytes += recordBytes;
    } else {
      batches.push([record]);
      batchBytes = recordBytes;
    }
  }
  return batches;
}
