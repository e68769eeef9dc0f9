import type { Collection } from '../../domain/diary';
import type { PartitionKey } from '../../domain/partitions';

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored formatVersion=${storedVersion} is newer than supported ${supportedVersion}`);
    this.name = 'NewerFormatError';
  }
}

export class RowSizeError extends Error {
  constructor(
    readonly collection: Collection,
    readonly partitionKey: PartitionKey | null,
    byteCount: number,
    maxByteCount: number,
  ) {
    super(
      `Row collection=${collection} partitionKey=${partitionKey} has byteCount=${byteCount}; maximum is ${maxByteCount}`,
    );
    this.name = 'RowSizeError';
  }
}
