import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_BODY_BYTES, MAX_SEALED_DATA_LENGTH } from './contract';
import { splitIntoPushBatches } from './push-batches';

function buildRecords(count: number, dataLength: number) {
  return Array.from({ length: count }, () => ({
    id: crypto.randomUUID(),
    updatedAt: Date.parse('2199-01-01'),
    data: 'A'.repeat(dataLength),
  }));
}

describe('splitIntoPushBatches', () => {
  it('limits the record count of a batch', () => {
    expect(splitIntoPushBatches(buildRecords(1001, 4)).map((batch) => batch.length)).toEqual([
      500, 500, 1,
    ]);
  });

  it('limits the body size of a batch', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_SEALED_DATA_LENGTH }), (dataLength) => {
        const [records] = splitIntoPushBatches(buildRecords(500, dataLength));
        expect(JSON.stringify({ records }).length).toBeLessThanOrEqual(MAX_BODY_BYTES);
      }),
    );
  });

  it('keeps every record in order', () => {
    const records = buildRecords(700, 5000);
    expect(splitIntoPushBatches(records).flat()).toEqual(records);
  });
});
