// Joins the shapes of each Lucide icon that the app uses into one path, since a phone makes a view of every shape.
import { writeFileSync } from 'node:fs';
import { icons } from 'lucide';

const NAMES = {
  add: 'Plus',
  again: 'RotateCcw',
  alert: 'TriangleAlert',
  analysis: 'ChartColumn',
  back: 'ChevronLeft',
  best: 'Trophy',
  check: 'Check',
  circuit: 'Repeat',
  close: 'X',
  collapse: 'ChevronUp',
  copy: 'Copy',
  cycle: 'ChevronsUpDown',
  down: 'ArrowDown',
  edit: 'Pencil',
  endPhase: 'Square',
  expand: 'ChevronDown',
  forward: 'ChevronRight',
  goal: 'Target',
  grip: 'GripVertical',
  heart: 'Heart',
  history: 'CalendarDays',
  home: 'House',
  image: 'Image',
  interval: 'Timer',
  left: 'ArrowLeft',
  lock: 'Lock',
  more: 'Ellipsis',
  pause: 'Pause',
  paste: 'ClipboardPaste',
  people: 'Users',
  play: 'Play',
  race: 'Flag',
  redo: 'Redo2',
  restore: 'Upload',
  right: 'ArrowRight',
  run: 'Footprints',
  save: 'Download',
  search: 'Search',
  settings: 'Settings',
  share: 'Share2',
  silent: 'VolumeX',
  skip: 'SkipForward',
  sound: 'Volume2',
  spreadsheet: 'Sheet',
  station: 'Dumbbell',
  subtract: 'Minus',
  templates: 'Layers',
  text: 'TextAlignStart',
  trash: 'Trash',
  undo: 'Undo2',
  up: 'ArrowUp',
};

function roundedBox(x, y, width, height, radius) {
  const corner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

const PATHS = {
  // A path that begins with a relative move counts from the origin.
  path: ({ d }) => (d.startsWith('m') ? `M0 0${d}` : d),
  line: ({ x1, y1, x2, y2 }) => `M${x1} ${y1}L${x2} ${y2}`,
  rect: ({ x, y, width, height, rx = 0 }) => roundedBox(+x, +y, +width, +height, +rx),
  circle: ({ cx, cy, r }) => roundedBox(cx - r, cy - r, 2 * r, 2 * r, +r),
};

const shapes = new Map(Object.entries(icons));
const paths = Object.entries(NAMES).map(([name, icon]) => [
  name,
  shapes
    .get(icon)
    .map(([shape, attributes]) => PATHS[shape](attributes))
    .join(''),
]);
writeFileSync(
  'packages/ui/src/theme/icons.json',
  `${JSON.stringify(Object.fromEntries(paths), null, 2)}\n`,
);
