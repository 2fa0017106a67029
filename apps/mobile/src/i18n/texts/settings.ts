import type { Texts } from './types';

export const settings = {
  sound: ['Sound', 'Ton'],
  soundCaption: ['Beeps in interval workouts', 'Signaltöne im Intervalltraining'],
  granted: ['Access granted', 'Zugriff erlaubt'],
  denied: ['Access denied', 'Zugriff verweigert'],
  notAsked: ['Access not asked', 'Zugriff nicht angefragt'],
  unavailable: [
    'Unavailable: it needs Health Connect on Android',
    'Nicht verfügbar: erfordert Health Connect auf Android',
  ],
  heartUse: [
    'Heart rate is only read, to show it for each phase, and is stored encrypted on this phone.',
    'Die Herzfrequenz wird nur gelesen, je Phase angezeigt und verschlüsselt auf diesem Handy gespeichert.',
  ],
  howToEnable: [
    'To enable it, open Health Connect, choose App permissions and this app, and allow Heart rate. Then switch it on here.',
    'Öffne zum Aktivieren Health Connect, wähle App-Berechtigungen und diese App und erlaube Herzfrequenz. Schalte sie dann hier ein.',
  ],
  openHealth: ['Open Health Connect', 'Health Connect öffnen'],
  language: ['Language', 'Sprache'],
  system: ['Device', 'Gerät'],
  en: ['English', 'English'],
  de: ['Deutsch', 'Deutsch'],
  privacy: ['Privacy', 'Datenschutz'],
  privacyBody: [
    'No data leaves this device. The app has no account, server, ads or tracking, and makes no network requests.',
    'Keine Daten verlassen dieses Gerät. Die App hat kein Konto, keinen Server, keine Werbung, kein Tracking und greift nicht aufs Netz zu.',
  ],
  iosBackup: [
    'If you back up your iPhone, that backup includes your workouts.',
    'Wenn du dein iPhone sicherst, enthält das Backup deine Trainings.',
  ],
  medical: ['Health', 'Gesundheit'],
  medicalBody: [
    'This app is not a medical product and does not replace medical advice.',
    'Diese App ist kein Medizinprodukt und ersetzt keinen ärztlichen Rat.',
  ],
} satisfies Texts;
