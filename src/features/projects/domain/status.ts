import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hammer from 'lucide-react-native/icons/hammer';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ProjectStatus } from '../../../shared/api/types';
import { listOptions, type Presentation } from '../../../shared/ui';

export const STATUSES: Record<ProjectStatus, Presentation> = {
  ideas: { label: 'Ideas', tone: 'accent', icon: Lightbulb },
  planned: { label: 'Planned', tone: 'primary', icon: CalendarClock },
  in_progress: { label: 'In Progress', tone: 'warning', icon: Hammer },
  complete: { label: 'Complete', tone: 'success', icon: CircleCheck },
  hidden: { label: 'Hidden', tone: 'neutral', icon: EyeOff },
};

export const STATUS_OPTIONS = listOptions(STATUSES);
