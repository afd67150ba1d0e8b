import ArrowDownAZ from "lucide-react-native/icons/arrow-down-a-z";
import Bug from "lucide-react-native/icons/bug";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePause from "lucide-react-native/icons/circle-pause";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Crown from "lucide-react-native/icons/crown";
import Database from "lucide-react-native/icons/database";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileText from "lucide-react-native/icons/file-text";
import Hash from "lucide-react-native/icons/hash";
import History from "lucide-react-native/icons/history";
import InfinityIcon from "lucide-react-native/icons/infinity";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Lock from "lucide-react-native/icons/lock";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Search from "lucide-react-native/icons/search";
import SearchX from "lucide-react-native/icons/search-x";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import Settings from "lucide-react-native/icons/settings";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import User from "lucide-react-native/icons/user";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";

export const ICONS = {
  addContact: UserPlus,
  alert: CircleAlert,
  back: ChevronLeft,
  bug: Bug,
  check: Check,
  close: X,
  collapse: ChevronUp,
  contact: User,
  database: Database,
  delete: Trash2,
  edit: Pencil,
  expand: ChevronDown,
  forward: ChevronRight,
  group: Users,
  help: CircleQuestionMark,
  history: History,
  idea: Lightbulb,
  info: Info,
  language: Languages,
  lock: Lock,
  minus: Minus,
  more: Ellipsis,
  noAds: MegaphoneOff,
  noMatch: SearchX,
  number: Hash,
  offline: WifiOff,
  pause: CirclePause,
  plus: Plus,
  premium: Crown,
  private: EyeOff,
  refresh: RefreshCw,
  search: Search,
  send: SendHorizontal,
  settings: Settings,
  shield: ShieldCheck,
  sort: ArrowDownAZ,
  success: CircleCheck,
  support: LifeBuoy,
  template: FileText,
  unlimited: InfinityIcon,
  warning: TriangleAlert
};

export type IconName = keyof typeof ICONS;

/** Icons that point along the reading direction. */
export const MIRRORED_ICONS: IconName[] = ["back", "forward", "send"];
