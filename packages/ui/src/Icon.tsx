import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Footprints from 'lucide-react-native/icons/footprints';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import Sheet from 'lucide-react-native/icons/sheet';
import Square from 'lucide-react-native/icons/square';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Upload from 'lucide-react-native/icons/upload';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import X from 'lucide-react-native/icons/x';
import { palette, type Colour } from './theme/palette';

// Imported one by one: the package's index would bundle every icon.
const GLYPHS = {
  add: Plus,
  again: RotateCcw,
  alert: TriangleAlert,
  analysis: ChartColumn,
  back: ChevronLeft,
  best: Trophy,
  check: Check,
  circuit: Repeat,
  close: X,
  collapse: ChevronUp,
  copy: Copy,
  cycle: ChevronsUpDown,
  down: ArrowDown,
  edit: Pencil,
  endPhase: Square,
  expand: ChevronDown,
  forward: ChevronRight,
  goal: Target,
  grip: GripVertical,
  heart: Heart,
  history: CalendarDays,
  home: House,
  image: Image,
  interval: Timer,
  left: ArrowLeft,
  lock: Lock,
  more: Ellipsis,
  pause: Pause,
  people: Users,
  play: Play,
  race: Flag,
  restore: Upload,
  right: ArrowRight,
  run: Footprints,
  save: Download,
  search: Search,
  settings: Settings,
  share: Share2,
  silent: VolumeX,
  sound: Volume2,
  spreadsheet: Sheet,
  station: Dumbbell,
  subtract: Minus,
  templates: Layers,
  trash: Trash,
  undo: Undo2,
  up: ArrowUp,
};

export type IconName = keyof typeof GLYPHS;

const KEEPS_SIZE = { flexShrink: 0 };

type IconProps = { name: IconName; colour?: Colour; size?: number };

export function Icon({ name, colour = 'ink', size = 20 }: IconProps) {
  const Glyph = GLYPHS[name];
  return (
    <Glyph aria-hidden color={palette[colour]} size={size} strokeWidth={1.75} style={KEEPS_SIZE} />
  );
}
