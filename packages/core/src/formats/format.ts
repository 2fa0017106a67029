import type * as z from 'zod/mini';

/** Takes a record of one version to the next. It may throw on a damaged one. */
export type Migration = (data: never) => unknown;

/** One kind of record. Its version is 1 plus the number of its migrations. */
export type Format<Row> = { schema: z.ZodMiniType<Row>; migrations: readonly Migration[] };

export function encode<Row>({ migrations }: Format<Row>, data: Row): string {
  return JSON.stringify({ version: migrations.length + 1, data });
}

/** Undefined for a record that is damaged or from a newer version. */
export function decode<Row>(
  { schema, migrations }: Format<Row>,
  text: string,
): { row: Row; isMigrated: boolean } | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (!Number.isInteger(version) || version < 1 || version > migrations.length + 1)
      return undefined;
    const due = migrations.slice(version - 1);
    const row = schema.parse(due.reduce((older, migrate) => migrate(older as never), data));
    return { row, isMigrated: due.length > 0 };
  } catch {
    return undefined;
  }
}
