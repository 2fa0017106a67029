import type { Participant } from '../formats/schemas';
import { createForm, type FormReading } from '../input/form';
import { isBlank, nameKey, readName } from '../input/text';
import { LIMITS } from '../limits';
import { personKey } from '../plan/people';

/**
 * Problems are keyed by participant id. Rows left blank are passed over.
 * Each of `ownerNames` stands for the phone's owner.
 */
export function readParticipants(
  rows: readonly Participant[],
  ownerNames: readonly string[],
): FormReading<Participant[]> {
  const form = createForm();
  const filled = rows.filter(row => !isBlank(row.name));
  if (filled.length === 0) form.refuse(rows[0]?.id ?? 'participants', { code: 'required' });

  const taken = new Set<string>();
  const participants = filled.map(({ id, name: typed }, index) => {
    const name = form.take(id, readName(typed, LIMITS.participantName)) ?? '';
    const isOwner = ownerNames.map(nameKey).includes(nameKey(name));
    const participant: Participant = { id, name, ...(isOwner && { isOwner }) };
    if (name !== '' && taken.has(personKey(participant)))
      form.refuse(id, { code: 'duplicateName' });
    if (index >= LIMITS.participants)
      form.refuse(id, { code: 'tooMany', max: LIMITS.participants });
    taken.add(personKey(participant));
    return participant;
  });
  return form.close(participants);
}
