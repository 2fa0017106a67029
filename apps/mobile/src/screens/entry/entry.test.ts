import { withDivision } from '@tracker/core/plan/race';
import { exercisesOf } from '@tracker/core/plan/routine';
import { breakdownOf } from '@tracker/core/record/breakdown';
import { isCoherent } from '@tracker/core/record/coherence';
import { readEntry } from '@tracker/core/record/entry';
import { readPastedSplits } from '@tracker/core/record/pastedSplits';
import { bestFor } from '@tracker/core/results/bests';
import { resultOf } from '@tracker/core/results/result';
import { formatMs, formatSeconds } from '@tracker/core/seconds';
import { expectSoundTimes } from '@tracker/core/testing/arbitraries';
import { historyOf } from '@tracker/core/testing/days';
import { hasRecordings, recordedRaces } from '@tracker/core/testing/recordings';
import { corrected, people, raceOf } from '@tracker/core/testing/workouts';
import { labelWords } from '@/i18n/languages';

const now = { startedAt: '2027-03-10T08:00:00.000Z', utcOffsetMin: 60 };
const seconds = Array.from({ length: 16 }, (_, index) => 240 + index * 7);
const times = seconds.map(formatSeconds);
const fields = Object.fromEntries(times.map((time, index) => [`split ${index}`, time]));
const enter = (typed, routine = raceOf()) =>
  readEntry({ id: 'e', routine, people: people('Me'), typed, now });
const paste = (text, routine = raceOf()) => readPastedSplits(text, routine, labelWords);

test('a past race counts like a timed one, on its own date', () => {
  const routine = withDivision(raceOf(), 'openMen');
  const workout = enter({ ...fields, transitions: '637', date: '14.11.2026' }, routine).value;
  expectSoundTimes(workout);
  expect(breakdownOf(workout).seconds).toMatchObject({
    total: 4680 + 397,
    transition: 397,
    detected: 397,
  });
  expect(workout.recorded.startedAt).toBe('2026-11-14T11:00:00.000Z');
  expect(bestFor(routine, people('Me'), historyOf([workout]))).toMatchObject({
    id: 'e',
    isEntered: true,
  });
  expect(exercisesOf(routine)[3].load.value).toBe(152);
});

test('today’s is never in the future, and without stations the transitions still count', () => {
  const workout = enter({ ...fields, transitions: '1:00' }, raceOf(0, 100)).value;
  expect(workout.recorded.startedAt).toBe(now.startedAt);
  expect(breakdownOf(workout).seconds).toMatchObject({ run: 2312, total: 2372 });
});

test('each missing or wrong field has its problem', () => {
  expect(enter({ ...fields, 'split 3': '', 'split 4': '0', date: '2027-03-11' }).problems).toEqual({
    date: { code: 'future' },
    'split 3': { code: 'required' },
    'split 4': { code: 'zeroTime' },
  });
  expect(enter({}, raceOf(0, 0)).problems).toEqual({ scaling: { code: 'nothingToDo' } });
});

(hasRecordings ? test : test.skip)('each real race can be pasted, and gives its total', () => {
  for (const { splits, transitions, total } of recordedRaces()) {
    const typed = paste([...splits, transitions].map(formatSeconds).join('\n')).value;
    const breakdown = breakdownOf(enter(typed).value);
    expect(breakdown.splits.map(split => split.seconds)).toEqual(splits);
    expect(breakdown.seconds).toMatchObject({ total, detected: transitions });
  }
});

describe('pasted splits', () => {
  const labelsOf = (run, stations) =>
    stations.split('|').flatMap((name, leg) => [run(leg + 1), name]);
  const english = labelsOf(
    leg => `Running ${leg}`,
    '1000m SkiErg|50m Sled Push|50m Sled Pull|80m Burpee Broad Jump|1000m Row|200m Farmers Carry|100m Sandbag Lunges|Wall Balls',
  );
  const german = labelsOf(
    () => 'Lauf 1 km',
    'Skiergometer|Schlitten schieben|Schlitten ziehen|Burpee-Weitsprünge|Rudern|Farmers Carry|Ausfallschritte|Wall Balls',
  );
  const lines = (labels, write = (label, time) => `${label} ${time}`) =>
    labels.map((label, index) => write(label, times[index], index));
  const runsFirst = list => [0, 1].flatMap(kind => list.filter((_, index) => index % 2 === kind));

  test.each([
    ['bare', times.join('\n')],
    ['with Windows breaks, blank lines and spaces', `\ufeff\r\n ${times.join(' \r\n\r\n')}\r\n`],
    ['as digits', times.join('\n').replaceAll(':', '')],
    ['from a spreadsheet’s row', times.join('\t')],
    ['numbered', lines(times, (_, time, index) => `${index + 1}. ${time}`).join('\n')],
    [
      'from a results page',
      [
        'Split\tTime\tPlace',
        ...lines(english, (label, time) => `${label}\t00:0${time}\t152`),
        'Run Total\t00:38:32',
        'Best Run Lap\t00:04:00',
      ].join('\n'),
    ],
    [
      'with labels on lines of their own',
      lines(english, (label, time) => `${label}\n${time}\n17`).join('\n'),
    ],
    [
      'with labels after the times',
      runsFirst(lines(english, (label, time) => `${time} ${label}`)).join('\n'),
    ],
    ['runs first', runsFirst(lines(english)).join('\n')],
    [
      'in German, with a colon after each label',
      lines(german, (label, time) => `${label.toUpperCase()}: ${time}`).join('\n'),
    ],
    ['with the breaks lost', lines(english).join(' ')],
    ['with a label that is not known', lines(english.with(7, 'BBJ')).join('\n')],
  ])('%s', (_, text) =>
    expect(paste(text)).toEqual({ value: { ...fields, transitions: '', finish: '' } }),
  );

  test.each([
    [[...times, '6:37']],
    [['Transitions total 6:37', ...times]],
    [[...lines(english), 'Wechselzone 6:37']],
    [[...times, '1:24:37']],
    [[...times, '6:37', 'Endzeit: 1:24:37']],
    [[...lines(english), 'Run total 38:32', 'Overall 1:24:37']],
  ])('may hold the transitions', list =>
    expect(breakdownOf(enter(paste(list.join('\n')).value).value).seconds).toMatchObject({
      transition: 397,
      total: 5077,
    }),
  );

  test.each([
    [times.slice(1), { code: 'pastedCount', found: 15, wanted: 16 }],
    [['Hello'], { code: 'pastedCount', found: 0, wanted: 16 }],
    [times.with(2, '4.28'), { code: 'pastedNoTime', line: 3 }],
    [times.map(time => time.replace(':', "'")), { code: 'pastedCount', found: 0, wanted: 16 }],
    [times.map(time => time.replace(':', ' min ')), { code: 'pastedCount', found: 0, wanted: 16 }],
    [lines(english).with(0, 'Running 1:4:00'), { code: 'pastedNoTime', line: 1 }],
    [times.with(2, '4:75'), { code: 'pastedNoTime', line: 3 }],
    [times.with(4, '4:28 22:10'), { code: 'pastedTwoTimes', line: 5 }],
    [lines(english.with(2, 'Run 1')), { code: 'pastedTwice', line: 3 }],
    [runsFirst(lines(english.with(7, 'BBJ'))), { code: 'pastedOrder', line: 2 }],
    [['4:28 '.repeat(3000)], { code: 'tooLong', max: 10_000 }],
  ])('are refused with the cause, %#', (list, problem) =>
    expect(paste(list.join('\n'))).toEqual({ problem }),
  );

  const page = [
    'Kowalski, Brown',
    '12:04:37',
    'Start wave 10:40',
    'Start time 10:40:00',
    'Date 14.11.2026',
    'Penalty 00:02:00',
    'Anna Rowe 01:24:33',
    'Overall Time 01:24:33',
    ...lines(english, (label, time) => `${label}\t00:0${time}\t–`),
    'Slowest run 5:38',
    'Running 38:32',
    'Roxzone Time 00:06:37',
    'Run Total 00:38:32',
    'Best Run Lap 00:04:00',
    'Rox In\t10:44:00\t00:04:00\t04:00',
    '1000m SkiErg In\t10:44:05\t00:04:05\t00:05',
    'Total time\t12:04:33\t01:24:33\t05:45',
  ];

  test.each(['\n', ' '])('may be a whole page, with %j between its lines', separator => {
    expect(paste(page.join(separator)).value).toEqual({
      ...fields,
      transitions: '6:37',
      finish: '1:24:33',
    });
    expect(
      paste(page.filter(line => !/^(Overall|Roxzone)/.test(line)).join(separator)).value,
    ).toEqual({ ...fields, transitions: '', finish: '' });
  });

  test('of a skipped phase are refused', () => {
    expect(paste(lines(english).join('\n'), raceOf(0, 100)).problem).toEqual({
      code: 'pastedSkipped',
      line: 2,
    });
  });
});

describe('an official finish time', () => {
  const splits = '505 442 453 350 520 609 518 413 900 521 651 306 515 648 433 804'.split(' ');
  const official = (finish, transitions) =>
    enter({ ...paste(splits.join('\n')).value, finish, transitions });

  test.each([
    ['1:35:38', '7:18', 430],
    ['1:36:06', '7:18', 458],
    ['1:37:46', '', 558],
    ['1:28:20', '', 0],
  ])('of %s with transitions of %j is the result', (finish, transitions, seconds) => {
    const workout = official(finish, transitions).value;
    expectSoundTimes(workout);
    expect([formatMs(resultOf(workout).ms), breakdownOf(workout).seconds.transition]).toEqual([
      finish,
      seconds,
    ]);
  });

  test.each([
    ['1:36:07', '7:18', { code: 'offFinish', seconds: 5746 }],
    ['1:28:07', '', { code: 'underSplits', seconds: 5308 }],
  ])('of %s with transitions of %j is pointed out', (finish, transitions, problem) => {
    expect(official(finish, transitions).problems).toEqual({ finish: problem });
  });

  test('stands through a corrected split, and can itself be corrected or cleared', () => {
    const workout = official('1:35:38', '7:18').value;
    const changes = [
      {},
      { '1/e-1 phase': '5:15' },
      { finish: '13540' },
      { finish: '', transitions: '7:18' },
    ];
    const after = changes.map(typed => corrected(workout, typed));
    expect(after.map(one => formatMs(resultOf(one).ms))).toEqual([
      '1:35:38',
      '1:35:38',
      '1:35:40',
      '1:35:46',
    ]);
    expect([after[0].correction, after.every(isCoherent)]).toEqual([undefined, true]);
  });
});
