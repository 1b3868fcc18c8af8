import type { Collector, ImportSource } from '../collector';
import type { DateOrder } from '../dates';
import type { Table } from '../table';

/** `read` passes every value of its input to the collector, as an entry or as a skipped item. */
interface Reader<Signature, Input> {
  source: ImportSource;
  canRead: (signature: Signature) => boolean;
  read: (input: Input, collector: Collector, dateOrder?: DateOrder) => void;
}

export type JsonReader = Reader<unknown, unknown>;
export type TableReader = Reader<Table['columns'], Table>;
