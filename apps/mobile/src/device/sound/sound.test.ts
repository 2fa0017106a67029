function phone(OS, volume) {
  jest.resetModules();
  const listeners = {};
  const listen = name => listener => {
    listeners[name] = listener;
    return { remove: () => delete listeners[name] };
  };
  const log = [];
  jest.doMock('react-native', () => ({ Platform: { OS } }));
  jest.doMock('react-native-volume-manager', () => {
    log.push('category reset');
    return {
      addSilentListener: listen('switch'),
      addVolumeListener: listen('volume'),
      getVolume: async () => ({ volume }),
    };
  });
  for (const name of ['work', 'rest', 'end'])
    jest.doMock(`../../../assets/sounds/${name}.wav`, () => name);
  jest.doMock('expo-audio', () => ({
    setAudioModeAsync: async ({ playsInSilentMode, interruptionMode }) =>
      log.push({ playsInSilentMode, interruptionMode }),
    createAudioPlayer(name) {
      return {
        currentTime: 0,
        addListener: (_, listener) => (listeners[name] = listener),
        pause() {},
        async seekTo(seconds) {
          this.currentTime = seconds;
        },
        play() {
          if (this.currentTime === 0) log.push(name);
          this.currentTime = 0.4;
        },
      };
    },
  }));
  return { listeners, log };
}

test('beeps mix with music, sound on silent, and can repeat', async () => {
  const { log } = phone('ios');
  const play = await jest.requireActual('./beeper').createBeeper();
  for (const beep of ['work', 'rest', 'work', 'end']) {
    play(beep);
    await new Promise(setImmediate);
  }
  expect(log).toEqual([
    'category reset',
    { playsInSilentMode: true, interruptionMode: 'mixWithOthers' },
    'work',
    'rest',
    'work',
    'end',
  ]);
});

test('a beep that has finished starts again without waiting for a rewind', async () => {
  const { log, listeners } = phone('android');
  const play = await jest.requireActual('./beeper').createBeeper();
  play('work');
  listeners.work({ didJustFinish: true });
  play('work');
  expect(log.slice(2)).toEqual(['work', 'work']);
});

test('Android is silenced by its media volume alone', async () => {
  const { listeners } = phone('android', 0);
  const heard = [];
  const stop = await jest
    .requireActual('./silence')
    .watchSilence(isSilenced => heard.push(isSilenced));
  listeners.volume({ type: 'ring', volume: 1 });
  listeners.volume({ type: 'music', volume: 0.4 });
  stop();
  expect([heard, listeners]).toEqual([[true, false], {}]);
});

test('an iPhone is silenced by its switch or its volume', async () => {
  const { listeners } = phone('ios', 0);
  const heard = [];
  await jest.requireActual('./silence').watchSilence(isSilenced => heard.push(isSilenced));
  [true, false].forEach(isMuted => listeners.switch({ isMuted }));
  listeners.volume({ volume: 0 });
  expect(heard).toEqual([true, false, true]);
});
