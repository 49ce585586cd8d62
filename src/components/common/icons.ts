import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Bold from 'lucide-react-native/icons/bold';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Code from 'lucide-react-native/icons/code';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Copy from 'lucide-react-native/icons/copy';
import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileText from 'lucide-react-native/icons/file-text';
import Frown from 'lucide-react-native/icons/frown';
import Ghost from 'lucide-react-native/icons/ghost';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import GitPullRequestDraft from 'lucide-react-native/icons/git-pull-request-draft';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Heading from 'lucide-react-native/icons/heading';
import Heart from 'lucide-react-native/icons/heart';
import Image from 'lucide-react-native/icons/image';
import Inbox from 'lucide-react-native/icons/inbox';
import Info from 'lucide-react-native/icons/info';
import Italic from 'lucide-react-native/icons/italic';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laugh from 'lucide-react-native/icons/laugh';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListTree from 'lucide-react-native/icons/list-tree';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Milestone from 'lucide-react-native/icons/milestone';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Minus from 'lucide-react-native/icons/minus';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Rocket from 'lucide-react-native/icons/rocket';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Shapes from 'lucide-react-native/icons/shapes';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import SmilePlus from 'lucide-react-native/icons/smile-plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Star from 'lucide-react-native/icons/star';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import Unlink from 'lucide-react-native/icons/unlink';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

export const icons = {
  archive: Archive,
  'archive-restore': ArchiveRestore,
  'arrow-down': ArrowDown,
  'arrow-down-to-line': ArrowDownToLine,
  'arrow-right': ArrowRight,
  'arrow-up': ArrowUp,
  'arrow-up-to-line': ArrowUpToLine,
  'at-sign': AtSign,
  ban: Ban,
  bold: Bold,
  'book-marked': BookMarked,
  bookmark: Bookmark,
  'bookmark-plus': BookmarkPlus,
  calendar: Calendar,
  'chart-gantt': ChartGantt,
  'chart-line': ChartLine,
  check: Check,
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevron-up': ChevronUp,
  'circle-alert': CircleAlert,
  'circle-check': CircleCheck,
  'circle-dashed': CircleDashed,
  'circle-dot': CircleDot,
  'circle-slash': CircleSlash,
  clock: Clock,
  code: Code,
  'columns-2': Columns2,
  copy: Copy,
  'corner-left-up': CornerLeftUp,
  ellipsis: Ellipsis,
  'external-link': ExternalLink,
  eye: Eye,
  'file-diff': FileDiff,
  'file-text': FileText,
  frown: Frown,
  ghost: Ghost,
  'git-commit-horizontal': GitCommitHorizontal,
  'git-merge': GitMerge,
  'git-pull-request': GitPullRequest,
  'git-pull-request-closed': GitPullRequestClosed,
  'git-pull-request-draft': GitPullRequestDraft,
  'grip-vertical': GripVertical,
  hash: Hash,
  heading: Heading,
  heart: Heart,
  image: Image,
  inbox: Inbox,
  info: Info,
  italic: Italic,
  'key-round': KeyRound,
  laugh: Laugh,
  lightbulb: Lightbulb,
  link: Link,
  list: List,
  'list-checks': ListChecks,
  'list-filter': ListFilter,
  'list-ordered': ListOrdered,
  'list-tree': ListTree,
  'locate-fixed': LocateFixed,
  lock: Lock,
  'log-out': LogOut,
  'maximize-2': Maximize2,
  megaphone: Megaphone,
  'message-square': MessageSquare,
  milestone: Milestone,
  'minimize-2': Minimize2,
  minus: Minus,
  'move-horizontal': MoveHorizontal,
  'party-popper': PartyPopper,
  pencil: Pencil,
  plus: Plus,
  quote: Quote,
  'refresh-cw': RefreshCw,
  repeat: Repeat,
  rocket: Rocket,
  'rows-2': Rows2,
  search: Search,
  send: Send,
  settings: Settings,
  shapes: Shapes,
  share: Share,
  'sliders-horizontal': SlidersHorizontal,
  'smile-plus': SmilePlus,
  square: Square,
  'square-check': SquareCheck,
  'square-kanban': SquareKanban,
  star: Star,
  table: Table,
  tag: Tag,
  'thumbs-down': ThumbsDown,
  'thumbs-up': ThumbsUp,
  'trash-2': Trash2,
  'triangle-alert': TriangleAlert,
  'undo-2': Undo2,
  'unfold-vertical': UnfoldVertical,
  unlink: Unlink,
  user: User,
  users: Users,
  'wifi-off': WifiOff,
  x: X,
  zap: Zap,
  'zoom-in': ZoomIn,
};

export type IconName = keyof typeof icons;
