import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import * as v from 'valibot';
import { parsed, parseJson } from '../formats/format';
import { count, instantSchema } from '../formats/schemas';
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

const ownSchema = v.object({ app: v.literal(BACKUP_APP) });

const versionsSchema = v.object({
  version: v.pipe(count, v.minValue(1)),
  formats: v.optional(v.record(v.string(), count)),
});

const frameSchema = v.object({
  ...versionsSchema.entries,
  madeAt: instantSchema,
  recordCount: count,
  records: v.array(v.unknown()),
});

export type BackupFrame = v.InferOutput<typeof frameSchema>;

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

function isNewer({ version, formats = {} }: v.InferOutput<typeof versionsSchema>): boolean {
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
  if (!v.is(ownSchema, json)) return 'foreign';
  const versions = parsed(versionsSchema, json);
  if (versions && isNewer(versions)) return 'newer';
  return parsed(frameSchema, json) ?? 'garbled';
}
