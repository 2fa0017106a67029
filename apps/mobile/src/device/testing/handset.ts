/** The phone behind the stand-ins in `libraries/`. It is global, so that it outlasts a relaunch. */
export const handset = (globalThis.handset ??= {});

export function resetHandset(settings = {}) {
  for (const name of Object.keys(handset)) delete handset[name];
  Object.assign(handset, {
    os: 'ios',
    version: 35,
    density: 3,
    language: 'en',
    /** By library: 'refuses', 'throws' or 'hangs'. */
    faults: {},
    volume: 0.5,
    isSwitchOnSilent: false,
    isOnCall: false,
    isDiskFull: false,
    /** What still fits into one file. */
    freeBytes: Infinity,
    allowsPhotos: true,
    photoToPick: undefined,
    /** `{ bytes, size }`; without one, the picker is cancelled. */
    documentToPick: undefined,
    /** Also the folder picker. */
    cancelsSharing: false,
    /** Sent from the share sheet, or written to a picked folder. */
    sharedFiles: [],
    disk: new Map(),
    rewrittenFiles: [],
    heard: [],
    felt: [],
    spoken: [],
    said: [],
    voices: [
      { identifier: 'en-us-x-sfg-network', language: 'en-US' },
      { identifier: 'en-us-x-sfg-local', language: 'en-US' },
    ],
    permissionRequests: [],
    /** What the user will say to notifications, or a promise of it. */
    notificationAnswer: true,
    notificationQuestions: 0,
    /** Set by a fault that no JavaScript could catch. */
    nativeCrash: undefined,
    images: new Map(),
    savedImages: [],
    sharedImages: [],
    ...settings,
  });
  endProcess();
}

/** Forgets what lasts only while the app runs. */
export function endProcess() {
  Object.assign(handset, {
    isScreenKeptOn: false,
    audioMode: undefined,
    appState: 'active',
    players: new Set(),
    looping: new Set(),
    isLocked: false,
    hasLostActivity: false,
    service: undefined,
    notification: undefined,
    tasks: new Set(),
    listeners: new Set(),
  });
}

export function listen(event, callback) {
  const listener = { event, callback };
  const { listeners } = handset;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const listenersOf = event => [...handset.listeners].filter(other => other.event === event);

export function emit(event, value) {
  if (event === 'appState') handset.appState = value;
  for (const { callback } of listenersOf(event)) callback(value);
}

/** Native calls that fail as `handset.faults` says. A synchronous one refuses by throwing. */
export function nativeCalls(library) {
  const failure = () => new Error(`${library} ${handset.faults[library]}`);
  return {
    sync:
      body =>
      (...args) => {
        if (['refuses', 'throws'].includes(handset.faults[library])) throw failure();
        return body(...args);
      },
    promised:
      body =>
      (...args) => {
        const fault = handset.faults[library];
        if (fault === 'throws') throw failure();
        if (fault === 'refuses') return Promise.reject(failure());
        return new Promise(resolve => fault !== 'hangs' && resolve(body(...args)));
      },
  };
}

if (!handset.os) resetHandset();
