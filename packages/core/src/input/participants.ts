import { LIMITS, type Participant } from '../model';
import { createForm, type FormReading } from './form';
import { isBlank, nameKey, readName } from './text';

/** Problems are keyed by participant id. Rows left blank are passed over. */
export function readParticipants(rows: readonly Participant[]): FormReading<Participant[]> {
  const form = createForm();
  const filled = rows.filter(row => !isBlank(row.name));
  if (filled.length === 0) form.refuse(rows[0]?.id ?? 'participants', { code: 'required' });

  const taken = new Set<string>();
  const participants = filled.map(({ id, name: typed }, index) => {
    const name = form.take(id, readName(typed, LIMITS.participantName)) ?? '';
    if (name !== '' && taken.has(nameKey(name))) form.refuse(id, { code: 'duplicateName' });
    if (index >= LIMITS.participants)
      form.refuse(id, { code: 'tooMany', max: LIMITS.participants });
    taken.add(nameKey(name));
    return { id, name };
  });
  return form.close(participants);
}
