import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** A jsonb column. It is written as text, because the drivers disagree on how to send an array. */
export type Json<Value> = ColumnType<Value, string, string | (null extends Value ? null : never)>;

/** A public id, and the order of insertion, by which lists are paged. */
export interface Keyed {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
}
