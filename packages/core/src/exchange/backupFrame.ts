import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as z from 'zod/mini';
import { parseJson } from '../formats/format';
import {
  BACKUP_APP,
  BACKUP_END,
  BACKUP_FORMATS,
  BACKUP_VERSION,
  MOST_BACKUP_BYTES,
} from './backupFile';
import { looksLikeCsv } from './csv';

export type BackupRefusal =
  'tooLarge' | 'empty' | 'cutShort' | 'csv' | 'foreign' | 'newer' | 'garbled' | 'wrongEncoding';

const ownSchema = z.object({ app: z.literal(BACKUP_APP) });

const versionsSchema = z.object({
  version: z.int().check(z.gte(1)),
  formats: z.optional(z.record(z.string(), z.int())),
});

const frameSchema = z.extend(versionsSchema, {
  madeAt: z.iso.datetime(),
  recordCount: z.int().check(z.gte(0)),
  records: z.array(z.unknown()),
});

export type BackupFrame = z.infer<typeof frameSchema>;

const OPENING = `{"app":"${BACKUP_APP}"`;
/** What decoding puts in place of bytes that are not text. The app writes the character itself escaped. */
const UNDECODABLE = '\ufffd';

/** Damage that breaks the JSON costs only its own line, as long as the lines are as they were written. */
function salvage(text: string): unknown {
  const [first = '', ...lines] = text.split('\n');
  const frame = parseJson(first + BACKUP_END);
  if (!frame || lines.pop() !== BACKUP_END) return undefined;
  const recordIn = (line: string) =>
    line.includes(UNDECODABLE) ? undefined : parseJson(line.replace(/,\s*$/, ''));
  return { ...frame, records: lines.map(recordIn) };
}

function isLeftOpen(json: string): boolean {
  const outsideStrings = json.replace(/\\./g, '').replace(/"[^"]*("|$)/g, '');
  return outsideStrings.split('{').length > outsideStrings.split('}').length;
}

function whyUnparsed(text: string): BackupRefusal {
  if (text === '') return 'empty';
  const opening = text.slice(0, 4 * OPENING.length).replace(/\s/g, '');
  if (!text.includes(`"${BACKUP_APP}"`) && !OPENING.startsWith(opening))
    return looksLikeCsv(text) ? 'csv' : 'foreign';
  if (isLeftOpen(text)) return 'cutShort';
  return text.includes(UNDECODABLE) ? 'wrongEncoding' : 'garbled';
}

function isNewer({ version, formats = {} }: z.infer<typeof versionsSchema>): boolean {
  const known: Partial<Record<string, number>> = BACKUP_FORMATS;
  return (
    version > BACKUP_VERSION ||
    Object.entries(formats).some(([kind, format]) => format > (known[kind] ?? 0))
  );
}

/** Only the content counts, never the file's name or type. */
export function readBackupFrame(bytes: Uint8Array): BackupFrame | BackupRefusal {
  if (bytes.length > MOST_BACKUP_BYTES) return 'tooLarge';
  const text = legacyHookDecode(bytes).trim();
  const json = (text.includes(UNDECODABLE) ? undefined : parseJson(text)) ?? salvage(text);
  if (json === undefined) return whyUnparsed(text);
  if (!ownSchema.safeParse(json).success) return 'foreign';
  const versions = versionsSchema.safeParse(json).data;
  if (versions && isNewer(versions)) return 'newer';
  return frameSchema.safeParse(json).data ?? 'garbled';
}
