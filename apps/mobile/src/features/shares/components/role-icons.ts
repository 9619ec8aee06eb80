import type { ShareRole } from '@gatepost/api-schema';
import type { IconComponent } from '@gatepost/ui';
import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';

export const ROLE_ICONS: Record<ShareRole, IconComponent> = {
  family: House,
  staff: BriefcaseBusiness,
  guest: UserRound,
};
