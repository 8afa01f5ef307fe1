import {
  DosingLink,
  DueDosesPanel,
  LowBottlesPanel,
  RecentDosesPanel,
} from '@/components/dosing/dashboardParts';
import { RateRecorder } from '@/components/dosing/RateRecorder';
import type { Subject } from '@/lib/navigation/screens';
import { BottleFormScreen } from './BottleFormScreen';
import { CalculatorScreen } from './CalculatorScreen';
import { DoseFormScreen } from './DoseFormScreen';
import { DosingScreen } from './DosingScreen';
import { PlanFormScreen } from './PlanFormScreen';
import { ProductFormScreen } from './ProductFormScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Dosing: { tankId: string };
    PlanForm: {
      tankId: string;
      planId?: string;
      productId?: string;
      ml?: string;
      paramKey?: string;
    };
    DoseForm: {
      tankId: string;
      doseId?: string;
      productId?: string;
      ml?: string;
      extra?: 'yes';
    };
    BottleForm: { bottleId?: string } | undefined;
    ProductForm: { productId?: string } | undefined;
    DoseCalculator: { tankId: string; productId?: string; paramKey?: string };
  }
}

export const dosingSubject: Subject = {
  screens: {
    Dosing: {
      path: 'tanks/:tankId/dosing',
      title: 'Dosing',
      component: DosingScreen,
    },
    PlanForm: {
      path: 'tanks/:tankId/dosing/plan',
      title: 'Plan',
      component: PlanFormScreen,
    },
    DoseForm: {
      path: 'tanks/:tankId/dosing/dose',
      title: 'Dose',
      component: DoseFormScreen,
    },
    DoseCalculator: {
      path: 'tanks/:tankId/dosing/calculator',
      title: 'Dose calculator',
      component: CalculatorScreen,
    },
    BottleForm: {
      path: 'bottle',
      title: 'Bottle',
      component: BottleFormScreen,
    },
    ProductForm: {
      path: 'product',
      title: 'Product',
      component: ProductFormScreen,
    },
  },
  tankLinks: [DosingLink],
  tankPanels: [DueDosesPanel, LowBottlesPanel, RecentDosesPanel],
  background: [RateRecorder],
};
