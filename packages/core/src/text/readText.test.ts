import { blocksAsText, read } from '../testing/texts';

function expectReading(text, ...blocks) {
  const { routine, questions, problems } = read(text);
  expect({ blocks: blocksAsText(routine), questions, problems }).toEqual({
    blocks,
    questions: [],
    problems: undefined,
  });
}

describe('an exercise', () => {
  test.each([
    ['20 wall balls', 'wall balls 20 reps'],
    ['Wall balls 20', 'Wall balls 20 reps'],
    ['WALL BALLS X20', 'WALL BALLS 20 reps'],
    ['20× Wall balls', 'Wall balls 20 reps'],
    ['Wall balls: 20 Wdh.', 'Wall balls 20 reps'],
    ['🔥 1️⃣ **20 wall balls** 💪', 'wall balls 20 reps'],
    ['1.000 m Rudern', 'Rudern 1000 meters'],
    ['Row 1,000m', 'Row 1000 meters'],
    ['Row 500', 'Row 500 meters'],
    ['1,5 km Laufen', '>Laufen 1.5 km'],
    ['1/2 mile run', '>run 0.5 miles'],
    ['5k', '>Run 5 km'],
    ['2 km easy', '>Run 2 km (easy)'],
    ['15 calorie ski', 'ski 15 calories'],
    ['15 bike calories', 'bike 15 calories'],
    ['Plank 1:30', 'Plank 90 seconds for 1:30'],
    ['2min30sec wall sit', 'wall sit 150 seconds for 2:30'],
    ['Accumulate 3 min plank', 'plank 180 seconds'],
    ['Max pull-ups', 'pull-ups max reps'],
    ['4:00 row, max metres', 'row max meters for 4:00'],
    ['Sled push – 25 m @ 152kg', 'Sled push 25 meters with 152 kg'],
    ['200m farmers carry 2x24kg', 'farmers carry 200 meters with 2x24 kg'],
    ['12 thrusters 95#', 'thrusters 12 reps with 95 lb'],
    ['10 clean & jerk (60 kg, unbroken)', 'clean & jerk 10 reps with 60 kg (unbroken)'],
    [
      '20 Ausfallschritte mit Sandsack (10 pro Seite)',
      'Ausfallschritte mit Sandsack 20 reps (10 pro Seite)',
    ],
    ['Run 400m backwards @ 5:00/km', '>Run 400 meters (backwards, @ 5:00/km)'],
    ['50 yd bear crawl', 'bear crawl 45.72 meters (50 yd)'],
    ['100 ft sled pull', 'sled pull 30.48 meters (100 ft)'],
    ['20 swings (1.5 pood)', 'swings 20 reps with 24 kg (1.5 pood)'],
    ['40 wall balls, 20 lb to 10 ft', 'wall balls 40 reps with 20 lb (to 10 ft)'],
    ['20 swings (1/.75 pood)', 'swings 20 reps with 16 kg (1 pood)'],
    ['20 swings (men 24 kg, women 16 kg)', 'swings 20 reps (men 24 kg, women 16 kg)'],
    ['40 halos (25 lb W, M)', 'halos 40 reps with 25 lb (W, M)'],
    ['6 laps run', '>run (6 laps)'],
    ['10 45-degree presses', '45-degree presses 10 reps'],
    ['8-10 pull-ups', 'pull-ups (8-10)'],
    ['15 swings 53/35', 'swings 15 reps (53/35)'],
    ['1 Min. so viele Burpees wie möglich', 'Burpees max reps for 1:00'],
    ['[11/01/2027, 06:15] Coach: 400m run', '>run 400 meters'],
    ['3 rope climbs (15 ft)', 'rope climbs 3 reps (15 ft)'],
    ['10 "Rest-pause (3 rounds)"', 'Rest-pause (3 rounds) 10 reps'],
  ])('%s', (text, item) => expectReading(text, `[1x] ${item}`));
});

const PAIR = 'dips 10 reps; squats 20 reps';

describe('a block', () => {
  test.each([
    ['4 rounds, 90s rest between\n10 dips\n20 squats', '4x, restBetweenSec 90'],
    ['Vier Runden auf Zeit:\n• 10 dips\n• 20 squats\n2 Min. Pause', '4x, restBetweenSec 120'],
    ['4 RFT: 10 dips, 20 squats', '4x'],
    ['4 Runden: 10 dips, 20 squats\n1 Min. Pause pro Runde', '4x, restBetweenSec 60'],
    ['4 rounds for time 10 dips and 20 squats', '4x'],
    ['4 x (10 dips + 20 squats)', '4x'],
    ['(10 dips + 20 squats) x 4, rest 1:00', '4x, restBetweenSec 60'],
    ['10 dips – 20 squats (à 4 Runden)', '4x'],
    ['10 dips\n20 squats\nRepeat 4 times', '4x'],
    ['4 rounds in 12 minutes\n10 dips\n20 squats', '4x, capSec 720'],
    ['4 rounds\n10 dips\n20 squats\n\nTime cap: 12 min', '4x, capSec 720'],
    ['4 rounds\n10 dips\n\n20 squats', '4x'],
    ['For time\nBuy-in: 10 dips\n\nCash-out: 20 squats\nCap 12', '1x, capSec 720'],
    ['AMRAP 12\n10 dips\n20 squats', '1x, capSec 720, isOneTap, isOpen'],
    ["12' AMRAP: 10 dips; 20 squats", '1x, capSec 720, isOneTap, isOpen'],
    [
      'Complete as many rounds as possible in 12 minutes of:\n10 dips\n20 squats',
      '1x, capSec 720, isOneTap, isOpen',
    ],
    ['EMOM 12\nmin 1: 10 dips\nmin 2 - 20 squats', '6x, clocks exercise, everySec 60'],
    ['12 min EMOM\nodd: 10 dips\neven: 20 squats', '6x, clocks exercise, everySec 60'],
    ['EMOM 12: 10 dips + 20 squats', '12x, clocks round, everySec 60'],
    ['E2MOM 12\n10 dips\n20 squats', '6x, clocks round, everySec 120'],
    ['Alle 3 Minuten für 18 Minuten\n10 dips\n20 squats', '6x, clocks round, everySec 180'],
    ['On the 3:00 x 5\n10 dips\n20 squats', '5x, clocks round, everySec 180'],
    ['Every 1:30 x 8\n10 dips\n20 squats', '8x, clocks round, everySec 90'],
  ])('%j', (text, rules) => expectReading(text, `[${rules}] ${PAIR}`));
});

test.each([
  [
    'Warm-up: 1 km easy\n4 rounds, 90s rest between\n- 800m run\n- 20 wall balls (9/6 kg)\nThen AMRAP 8: 12 cal ski, 10 burpees',
    '[1x, role warmUp] >Run 1 km (easy)',
    '[4x, restBetweenSec 90] >run 800 meters; wall balls 20 reps with 9 kg',
    '[1x, capSec 480, isOneTap, isOpen] ski 12 calories; burpees 10 reps',
  ],
  [
    '2 km Einlaufen + 6x800m (2 min jog) + 2 km Auslaufen',
    '[1x, role warmUp] >Run 2 km',
    '[6x, restBetweenSec 120] >Run 800 meters (2 min jog)',
    '[1x, role coolDown] >Run 2 km',
  ],
  [
    "10 min warm up jog\n12 x 400 w/ 2' jog",
    '[1x, role warmUp] >jog 600 seconds for 10:00',
    "[12x, restBetweenSec 120] >Run 400 meters (2' jog)",
  ],
  [
    'EMOM 4\n1. Minute: 12 Dips\n2. Minute: Pause',
    '[2x, clocks exercise, everySec 60] Dips 12 reps; rest for 1:00',
  ],
  ['Thrusters\nPull-ups\n9-6-3', '[3x] Thrusters 9-6-3 reps; Pull-ups 9-6-3 reps'],
  ['5 x 1000 m, 400 m Trabpause', '[5x] >Run 1000 meters; >Trabpause 400 meters'],
  ['10 x 1 min hard / 1 min easy', '[10x] hard 60 seconds for 1:00; easy 60 seconds for 1:00'],
  ['Rowing intervals\n5 x 500m, 1 min rest', '[5x, restBetweenSec 60] Rowing 500 meters'],
  [
    'Legs\nBack squat\n3 sets of 5 @ 100 kg\nRest 90s\nLunges 2x10',
    '[3x, restBetweenSec 90] Back squat 5 reps with 100 kg',
    '[2x] Lunges 10 reps',
  ],
  ['3 rounds\n4x12.5m sled push', '[3x] sled push 50 meters (4 × 12.5m)'],
  [
    '9-6-3\nRow (calories)\nThrusters 95/65\n200m run after each round',
    '[3x] Row 9-6-3 calories; Thrusters 9-6-3 reps (95/65); >run 200 meters',
  ],
  ['9-6-3 dips and squats', '[3x] dips 9-6-3 reps; squats 9-6-3 reps'],
  [
    '3 rounds for time\nBuy-in: 1k row\n10 dips\n20 squats\nCash-out: 1k ski',
    '[1x] row 1 km',
    `[3x] ${PAIR}`,
    '[1x] ski 1 km',
  ],
  ['For time\n3 rounds of:\n10 dips\n20 squats\n\n1k ski', `[3x] ${PAIR}`, '[1x] ski 1 km'],
  [
    '1km run before each station\n10 dips\n20 squats',
    '[1x] >run 1 km; dips 10 reps; >run 1 km; squats 20 reps',
  ],
  [
    '10 dips\n20 squats\n30s rest between exercises',
    '[1x] dips 10 reps; rest for 0:30; squats 20 reps',
  ],
  [
    'AMRAP 5\n10 dips\n20 squats\nRest 2 min\nAMRAP 5: burpees',
    `[1x, capSec 300, isOneTap, isOpen, restAfterSec 120] ${PAIR}`,
    '[1x, capSec 300] burpees max reps',
  ],
  [
    '2 x 4 min AMRAP, 1 min rest\n10 dips\n20 squats',
    `[1x, capSec 240, isOneTap, isOpen, restAfterSec 60] ${PAIR}`,
    `[1x, capSec 240, isOneTap, isOpen] ${PAIR}`,
  ],
  [
    'EMOM 9\n12 cal bike\n8 burpees\nrest',
    '[3x, clocks exercise, everySec 60] bike 12 calories; burpees 8 reps; rest for 1:00',
  ],
  [
    'A) 400m run\nB) 30s on / 15s off x 2\nburpees',
    '[1x] >run 400 meters',
    '[2x, restBetweenSec 15] burpees 30 seconds for 0:30',
  ],
  ['For time\n\n9-6-3\n\nDips\n\nSquats', '[3x] Dips 9-6-3 reps; Squats 9-6-3 reps'],
  ['On a 4 minute clock:\n400m run\nMax dips', '[1x, capSec 240] >run 400 meters; dips max reps'],
  ['Burpees\nSquats\nLunges', '[1x] Burpees; Squats; Lunges'],
  ['3 rounds 400 meter run 10 dips 20 squats', `[3x] >run 400 meters; ${PAIR}`],
])('%j', expectReading);

describe('the mode', () => {
  test.each([
    [
      '40s on / 20s off, 3 rounds\nburpees\nzorps',
      'interval',
      ['[3x] burpees for 0:40; rest for 0:20; zorps for 0:40; rest for 0:20'],
    ],
    ['Tabata', 'interval', ['[8x] for 0:20; rest for 0:10']],
    [
      '45 Sekunden Belastung, 15 Sekunden Pause, 2 Sätze, 1 min Satzpause\n1. Liegestütze',
      'interval',
      [
        '[1x, restAfterSec 60] Liegestütze for 0:45; rest for 0:15',
        '[1x] Liegestütze for 0:45; rest for 0:15',
      ],
    ],
    ['Zirkel: 3 Runden\n10 dips\n20 squats', 'circuit', [`[3x, asksForValues] ${PAIR}`]],
    [
      'Circuit, 3 rounds, 1 min rest\n10 dips\n20 squats',
      'station',
      [`[3x, restBetweenSec 60] ${PAIR}`],
    ],
  ])('%j is %s', (text, mode, blocks) => {
    expectReading(text, ...blocks);
    expect(read(text).routine.mode).toBe(mode);
  });
});

test.each([
  ['🔥 Saturday Sweat 🔥\n10 dips', 'Saturday Sweat'],
  ['Week 3, day 2: legs\n10 dips', 'Week 3, day 2: legs'],
  ['Hannah AMRAP 10\n10 dips', 'Hannah'],
  ['Burpee hell, for time\n10 dips', 'Burpee hell'],
  ['Burpees: 20\n10 dips', 'Untitled'],
  ['For time\n10 dips', 'Untitled'],
  ['Open 24.1\n10 dips', 'Open 24.1'],
])('the title of %j is %s', (text, name) => expect(read(text).routine.name).toBe(name));

test('one answer settles every pair, in targets, loads and heights', () => {
  const text = '500/400m row\n10 step-ups (2x24/2x16 kg, 24/20 in)\nWall balls 100/75';
  const [first, second] = ['first', 'second'].map(side => read(text, { side }));
  expect(first.pair).toBe('500/400m');
  expect([first, second].flatMap(({ routine }) => blocksAsText(routine))).toEqual([
    '[1x] row 500 meters; step-ups 10 reps with 2x24 kg (24 in); Wall balls 100 reps',
    '[1x] row 400 meters; step-ups 10 reps with 2x16 kg (20 in); Wall balls 75 reps',
  ]);
  expect(read('10 thrusters (95/65)\n1/2 mile run').pair).toBeUndefined();
});

test('a bare distance is named in the language of the app', () =>
  expect(blocksAsText(read('400m', { language: 'de' }).routine)).toEqual([
    '[1x] >Lauf 400 meters',
  ]));

test('a rest of 2–3 minutes lasts three, and the note says so', () => {
  const { routine } = read('3 rounds: 1km run, 30 wall balls, 2–3 min rest');
  expect([routine.blocks[0].restBetweenSec, routine.note]).toEqual([180, '2–3 min rest']);
});
