import type { GateType } from '@gatepost/protocol';
import type { IconComponent } from '@gatepost/ui';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Fence from 'lucide-react-native/icons/fence';
import Warehouse from 'lucide-react-native/icons/warehouse';

export const GATE_TYPE_ICONS: Record<GateType, IconComponent> = {
  gate: Fence,
  garage: Warehouse,
  door: DoorClosed,
};
