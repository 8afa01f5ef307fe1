import { ExpensesLink } from '@/components/expenses/ExpensesLink';
import { SpendingPanel } from '@/components/expenses/SpendingPanel';
import type { Subject } from '@/lib/navigation/screens';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';

declare module '@/lib/navigation/screens' {
  interface ScreenParams {
    Expenses: { tankId: string };
    AllExpenses: undefined;
    ExpenseForm: {
      expenseId?: string;
      tankId?: string;
      receiptMediaId?: string;
    };
  }
}

export const expensesSubject: Subject = {
  screens: {
    Expenses: {
      path: 'tanks/:tankId/expenses',
      title: 'Expenses',
      component: ExpensesScreen,
    },
    AllExpenses: {
      path: 'expenses',
      title: 'Expenses',
      component: ExpensesScreen,
    },
    ExpenseForm: {
      path: 'expense-form',
      title: 'Expense',
      component: ExpenseFormScreen,
    },
  },
  tankLinks: [ExpensesLink],
  settingsPanels: [SpendingPanel],
};
