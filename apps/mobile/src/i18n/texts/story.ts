import type { Texts } from './types';

export const story = {
  preview: ['Preview of the story image', 'Vorschau des Story-Bilds'],
  transparent: ['The background is transparent.', 'Der Hintergrund ist transparent.'],
  placeHint: [
    'Drag to move, pinch to scale.',
    'Zum Verschieben ziehen, mit zwei Fingern skalieren.',
  ],
  save: ['Save to photos', 'In Fotos speichern'],
  share: ['Share', 'Teilen'],
  place: ['Place on photo', 'Auf Foto platzieren'],
  removePhoto: ['Remove photo', 'Foto entfernen'],
  left: ['Move left', 'Nach links'],
  right: ['Move right', 'Nach rechts'],
  up: ['Move up', 'Nach oben'],
  down: ['Move down', 'Nach unten'],
  subtract: ['Smaller', 'Kleiner'],
  add: ['Larger', 'Größer'],
  saved: ['Saved to your photos', 'In deinen Fotos gespeichert'],
  downloaded: ['Image downloaded', 'Bild heruntergeladen'],
  refused: [
    'The app may not add to your photos. Allow it in the system’s settings, or use Share.',
    'Die App darf keine Fotos hinzufügen. Erlaube es in den Systemeinstellungen oder nutze „Teilen“.',
  ],
  failed: [
    'That did not work. Check your free space and try again.',
    'Das hat nicht geklappt. Prüfe den freien Speicher und versuche es erneut.',
  ],
  photoFailed: [
    'That photo cannot be opened. Choose another.',
    'Dieses Foto lässt sich nicht öffnen. Wähle ein anderes.',
  ],
  maxHeart: ['Max heart rate', 'Max. Herzfrequenz'],
  fastestRun: ['Fastest run', 'Schnellster Lauf'],
} satisfies Texts;
