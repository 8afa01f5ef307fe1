import type { Identified, RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import type { useGo } from '@/hooks/navigation';

type Go = ReturnType<typeof useGo>;

const EDITORS: { [K in RecordKind]?: (go: Go, record: Identified<K>) => void } =
  {
    tank: (go, { id }) => go.to('TankForm', { tankId: id }),
    parameterDef: (go) => go.to('CustomParameters'),
    tankTarget: (go, { tankId }) => go.to('Targets', { tankId }),
    reading: (go, { tankId, takenAt, icpReportId }) =>
      icpReportId
        ? go.to('LabReportForm', { tankId, reportId: icpReportId })
        : go.to('EditTest', { tankId, time: String(Date.parse(takenAt)) }),
    icpReport: (go, { tankId, id }) =>
      go.to('LabReportForm', { tankId, reportId: id }),
    product: (go, { id }) => go.to('ProductForm', { productId: id }),
    dosePlan: (go, { tankId, id }) => go.to('PlanForm', { tankId, planId: id }),
    bottle: (go, { id }) => go.to('BottleForm', { bottleId: id }),
    doseLog: (go, { tankId, id }) => go.to('DoseForm', { tankId, doseId: id }),
    task: (go, { tankId, id }) => go.to('TaskForm', { tankId, taskId: id }),
    taskCompletion: (go, { id }) =>
      go.to('CompletionForm', { completionId: id }),
    journalNote: (go, { tankId, id }) =>
      go.to('NoteForm', { tankId, noteId: id }),
    livestock: (go, { tankId, id }) =>
      go.to('LivestockForm', { tankId, livestockId: id }),
    parMap: (go, { tankId, id }) => go.to('ParMapForm', { tankId, mapId: id }),
    equipment: (go, { tankId, id }) =>
      go.to('EquipmentForm', { tankId, equipmentId: id }),
    expense: (go, { id }) => go.to('ExpenseForm', { expenseId: id }),
  };

/** A way to the screen where a record is edited, if it has one. */
export function editorOf<K extends RecordKind>(
  { id, type, data }: Change<K>,
  go: Go,
) {
  const open = EDITORS[type];
  if (!data || !open) return undefined;
  if ('source' in data && data.source === 'controller') return undefined;
  return () => open(go, { ...data, id });
}
