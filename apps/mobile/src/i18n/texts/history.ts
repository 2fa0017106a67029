import type { Texts } from './types';

export const history = {
  count_one: ['{{count}} workout', '{{count}} Training'],
  count_other: ['{{count}} workouts', '{{count}} Trainings'],
  all: ['All', 'Alle'],
  empty: ['No workouts in your history', 'Keine Trainings im Verlauf'],
  emptyHint: [
    'Completed workouts appear here, month by month.',
    'Abgeschlossene Trainings erscheinen hier, Monat für Monat.',
  ],
  emptyMode: ['No workouts in this mode', 'Keine Trainings in diesem Modus'],
  moveToTrash: ['Move to trash', 'In den Papierkorb'],
  trashed: ['Moved to trash', 'In den Papierkorb gelegt'],
  trashEmpty: ['Trash is empty', 'Der Papierkorb ist leer'],
  trashHint: [
    'Deleted workouts stay here for {{days}} days.',
    'Gelöschte Trainings bleiben {{days}} Tage hier.',
  ],
  daysLeft: ['Days left: {{days}}', 'Verbleibende Tage: {{days}}'],
  restore: ['Restore', 'Wiederherstellen'],
  deleteNow: ['Delete now', 'Jetzt löschen'],
  emptyTrash: ['Empty trash', 'Papierkorb leeren'],
  purge_one: ['Delete this workout for good?', 'Dieses Training endgültig löschen?'],
  purge_other: ['Delete {{count}} workouts for good?', '{{count}} Trainings endgültig löschen?'],
  purgeBody: ['This cannot be undone.', 'Das lässt sich nicht rückgängig machen.'],
} satisfies Texts;
