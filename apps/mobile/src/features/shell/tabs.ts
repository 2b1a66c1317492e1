import type { Role } from '@onhand/core/contract/endpoint';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';

/** Keyed by the route's file name in `app/(tabs)`, which is also its key in `common:tabs`. */
export const TAB_ICONS = {
  search: Layers,
  home: House,
  'my-cv': FileText,
  saved: Bookmark,
  shifts: CalendarClock,
  messages: MessageCircle,
  settings: Settings,
};

export type TabName = keyof typeof TAB_ICONS;
export type TabBadgeCounts = Partial<Record<TabName, number>>;

export const TABS_BY_AUDIENCE: Record<Role | 'visitor', TabName[]> = {
  visitor: ['search', 'settings'],
  recruiter: ['search', 'saved', 'shifts', 'messages', 'settings'],
  seeker: ['home', 'my-cv', 'shifts', 'messages', 'settings'],
};
