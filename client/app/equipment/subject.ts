import { EquipmentLink } from '@/components/equipment/EquipmentLink';
import type { Subject } from '@/lib/navigation/screens';
import { EquipmentFormScreen } from './EquipmentFormScreen';
import { EquipmentScreen } from './EquipmentScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Equipment: { tankId: string };
    EquipmentForm: { tankId: string; equipmentId?: string };
  }
}

export const equipmentSubject: Subject = {
  screens: {
    Equipment: {
      path: 'tanks/:tankId/equipment',
      title: 'Equipment',
      component: EquipmentScreen,
    },
    EquipmentForm: {
      path: 'tanks/:tankId/equipment-form',
      title: 'Equipment',
      component: EquipmentFormScreen,
    },
  },
  tankLinks: [EquipmentLink],
};
