import type { Texts } from './types';

export const common = {
  back: ['Back', 'Zurück'],
  cancel: ['Cancel', 'Abbrechen'],
  delete: ['Delete', 'Löschen'],
  undo: ['Undo', 'Rückgängig'],
  home: ['Home', 'Übersicht'],
  templates: ['Templates', 'Vorlagen'],
  history: ['History', 'Verlauf'],
  analysis: ['Analysis', 'Analyse'],
  trash: ['Trash', 'Papierkorb'],
  settings: ['Settings', 'Einstellungen'],
  mode: ['Mode', 'Modus'],
  showAll: ['Show all {{count}}', 'Alle {{count}} anzeigen'],
  showMore: ['Show more', 'Mehr anzeigen'],
  me: ['Me', 'Ich'],
  whoIsTraining: ['Who is training', 'Wer trainiert'],
  person: ['Person {{number}}', 'Person {{number}}'],
  addPerson: ['Add person', 'Person hinzufügen'],
  removePerson: ['Remove person {{number}}', 'Person {{number}} entfernen'],
  mostPeople: ['At most {{max}} people.', 'Höchstens {{max}} Personen.'],
  backToWorkout: ['Back to workout', 'Zurück zum Training'],
  alreadyLive: ['A workout is already running', 'Es läuft schon ein Training'],
  alreadyLiveBody: [
    'Finish or abort it before you start another.',
    'Beende es oder brich es ab, bevor du ein neues startest.',
  ],
  workoutComplete: ['Workout complete', 'Training beendet'],
  view: ['View', 'Ansehen'],
  storageFull: ['Storage is full', 'Der Speicher ist voll'],
  storageFullBody: [
    'Nothing is lost while the app stays open. Free some space; saving continues by itself.',
    'Solange die App offen bleibt, geht nichts verloren. Schaffe Platz; das Speichern läuft von selbst weiter.',
  ],
  unsaved: [
    'Not saved yet. Keep the app open and free some space.',
    'Noch nicht gespeichert. Lass die App offen und schaffe Platz.',
  ],
  storageRecovered: ['Everything is saved', 'Alles ist gespeichert'],
  unreadable_one: [
    '{{count}} stored item cannot be read',
    '{{count}} gespeicherter Eintrag ist nicht lesbar',
  ],
  unreadable_other: [
    '{{count}} stored items cannot be read',
    '{{count}} gespeicherte Einträge sind nicht lesbar',
  ],
  unreadableBody: [
    'It is damaged or from a newer version of the app, and is kept untouched.',
    'Die Daten sind beschädigt oder stammen aus einer neueren App-Version und bleiben unverändert erhalten.',
  ],
  crashed: ['This screen ran into a problem', 'Bei dieser Ansicht ist ein Fehler aufgetreten'],
  crashedBody: [
    'Your workouts are safe, and a running one keeps its time.',
    'Deine Trainings sind sicher, und ein laufendes zählt weiter.',
  ],
  backHome: ['Back to Home', 'Zurück zur Übersicht'],
} satisfies Texts;
