import type { Texts } from './types';

export const builder = {
  title: ['New workout', 'Neues Training'],
  editTitle: ['Edit template', 'Vorlage bearbeiten'],
  name: ['Name', 'Name'],
  rounds: ['Rounds', 'Runden'],
  exercises: ['Exercises', 'Übungen'],
  exercise: ['Exercise {{number}}', 'Übung {{number}}'],
  targetOf: ['Target of exercise {{number}}', 'Ziel von Übung {{number}}'],
  kindOf: [
    '{{kind}}: change kind of exercise {{number}}',
    '{{kind}}: Art von Übung {{number}} ändern',
  ],
  unitOf: [
    '{{unit}}: change unit of exercise {{number}}',
    '{{unit}}: Einheit von Übung {{number}} ändern',
  ],
  toolsOf: [
    'Move, duplicate or remove exercise {{number}}',
    'Übung {{number}} verschieben, duplizieren oder entfernen',
  ],
  workSeconds: ['Work (s)', 'Belastung (s)'],
  restSeconds: ['Rest (s)', 'Erholung (s)'],
  moveUp: ['Move up', 'Nach oben'],
  moveDown: ['Move down', 'Nach unten'],
  duplicate: ['Duplicate', 'Duplizieren'],
  remove: ['Remove', 'Entfernen'],
  add: ['Add exercise', 'Übung hinzufügen'],
  full: [
    'A workout holds at most {{max}} exercises.',
    'Ein Training hat höchstens {{max}} Übungen.',
  ],
  start: ['Start', 'Starten'],
  save: ['Save as template', 'Als Vorlage speichern'],
  saveChanges: ['Save changes', 'Änderungen speichern'],
  checkFields: ['Check the marked fields.', 'Prüfe die markierten Felder.'],
  leave: ['Discard your changes?', 'Änderungen verwerfen?'],
  leaveBody: [
    'This workout is neither started nor saved.',
    'Dieses Training ist weder gestartet noch gespeichert.',
  ],
  discard: ['Discard', 'Verwerfen'],
  keepEditing: ['Keep editing', 'Weiter bearbeiten'],
  untied: [
    'A workout started with unsaved changes does not count towards the template.',
    'Ein Training mit ungespeicherten Änderungen zählt nicht zur Vorlage.',
  ],
  refused: ['This template cannot be changed', 'Diese Vorlage lässt sich nicht ändern'],
  saveCopy: ['Save as a copy', 'Als Kopie speichern'],
} satisfies Texts;
