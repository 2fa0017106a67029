import * as v from 'valibot';

/** Takes a record of one version to the next. It may throw on a damaged one. */
export type Migration = (data: never) => unknown;

/** One kind of record. Its version is 1 plus the number of its migrations. */
export type Format<Row> = {
  schema: v.GenericSchema<unknown, Row>;
  migrations: readonly Migration[];
};

/** A record as it is stored, and as a backup carries it. */
export type Versioned = { version: number; data: unknown };

type Decoded<Row> = { row: Row; isMigrated: boolean };

export const versionOf = ({ migrations }: Format<unknown>) => migrations.length + 1;

export function encode<Row>(format: Format<Row>, data: Row): string {
  return JSON.stringify({ version: versionOf(format), data });
}

/** Undefined for data that does not fit the schema. */
export function parsed<Row>(schema: v.GenericSchema<unknown, Row>, data: unknown): Row | undefined {
  const { success, output } = v.safeParse(schema, data, { abortEarly: true });
  return success ? output : undefined;
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Undefined for a record that is damaged or from a newer version. `assemble` first adds what is stored beside it. */
export function upgrade<Row>(
  format: Format<Row>,
  record: unknown,
  assemble: Migration = data => data,
): Decoded<Row> | undefined {
  try {
    const { version, data } = record as Versioned;
    if (!Number.isInteger(version) || version < 1 || version > versionOf(format)) return undefined;
    const due = format.migrations.slice(version - 1);
    const row = parsed(
      format.schema,
      [assemble, ...due].reduce((older, migrate) => migrate(older as never), data),
    );
    return row === undefined ? undefined : { row, isMigrated: due.length > 0 };
  } catch {
    return undefined;
  }
}

export const decode = <Row>(format: Format<Row>, text: string, assemble?: Migration) =>
  upgrade(format, parseJson(text), assemble);

export function isFromNewerVersion(format: Format<unknown>, text: string): boolean {
  return Number((parseJson(text) as Versioned | undefined)?.version) > versionOf(format);
}
