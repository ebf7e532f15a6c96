import type { LucideIcon } from 'lucide-react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Bug from 'lucide-react-native/icons/bug';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hammer from 'lucide-react-native/icons/hammer';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Trees from 'lucide-react-native/icons/trees';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { Trade } from '../../../shared/api/types';

export const TRADE_ICONS: Record<Trade, LucideIcon> = {
  'Appliance technician': WashingMachine,
  Carpenter: Hammer,
  'Chimney specialist': Flame,
  Electrician: Zap,
  'Environmental specialist': FlaskConical,
  'Flooring contractor': LayoutGrid,
  'Foundation specialist': Landmark,
  'Garage door technician': Warehouse,
  'General contractor': HardHat,
  'Gutter contractor': CloudRain,
  Handyman: Wrench,
  'HVAC technician': Fan,
  'Insulation contractor': Layers,
  Landscaper: Trees,
  Mason: BrickWall,
  Painter: PaintRoller,
  'Pest control': Bug,
  Plumber: Droplets,
  'Pool technician': WavesLadder,
  Roofer: House,
  'Siding contractor': Rows3,
  'Window and door contractor': DoorOpen,
};

export const TRADE_OPTIONS = Object.keys(TRADE_ICONS).map(trade => ({
  value: trade,
  label: trade,
}));
