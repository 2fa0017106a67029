import type { Texts } from './types';

export const templates = {
  caption: ['Fixed yardsticks for your progress', 'Feste Maßstäbe für dein Training'],
  empty: [
    'Save a workout as a template to reuse it.',
    'Speichere ein Training als Vorlage, um es wiederzuverwenden.',
  ],
  build: ['Build a workout', 'Training erstellen'],
  tapToStart: ['Tap to start', 'Zum Starten tippen'],
  done: ['Done {{count}}×', '{{count}}× absolviert'],
  neverDone: ['Not done yet', 'Noch nicht absolviert'],
  best: ['Best {{time}}', 'Bestzeit {{time}}'],
  last: ['Last {{time}}', 'Zuletzt {{time}}'],
  locked: ['Locked', 'Gesperrt'],
  willLock: [
    'Completing a workout from this template will lock it.',
    'Ein abgeschlossenes Training sperrt diese Vorlage.',
  ],
  frozen: [
    'Locked by a completed workout, so that results stay comparable.',
    'Durch ein abgeschlossenes Training gesperrt, damit Ergebnisse vergleichbar bleiben.',
  ],
  live: [
    'It cannot be edited while its workout is running.',
    'Sie lässt sich nicht bearbeiten, solange ihr Training läuft.',
  ],
  deleted: ['It has been deleted.', 'Sie wurde gelöscht.'],
  edit: ['Edit', 'Bearbeiten'],
  deleteTitle: ['Delete this template?', 'Diese Vorlage löschen?'],
  deleteBody: [
    'Workouts from “{{name}}” stay in your history.',
    'Trainings mit „{{name}}“ bleiben im Verlauf.',
  ],
} satisfies Texts;
