import { ImportRefusal } from '@reef/core/import/ImportRefusal';
import type { Column } from '@reef/core/import/layout/log';
import {
  CHOSEN_ROLES,
  LEAVE_OUT,
  type ColumnChoice,
} from '@reef/core/import/plan';
import { fileUnits } from '@reef/core/import/values/fileUnits';
import { builtInParameter } from '@reef/core/parameters/catalogue';

function choiceOf(text: string): ColumnChoice {
  if (text === 'skip') return { paramKey: LEAVE_OUT };
  const role = CHOSEN_ROLES.find((each) => each === text);
  if (role) return { role };
  const [paramKey = '', unitId] = text.split(':');
  const parameter = builtInParameter(paramKey);
  if (!parameter) {
    throw new ImportRefusal(
      `--column can't read a column as "${text}". Give ${CHOSEN_ROLES.join(', ')}, skip or a parameter's key.`,
    );
  }
  const units = fileUnits(parameter).map(({ id }) => id);
  if (unitId !== undefined && !units.includes(unitId)) {
    throw new ImportRefusal(
      `--column: the units of ${paramKey} are ${units.join(', ')}.`,
    );
  }
  return { paramKey, unitId };
}

/** The choices that `--column HEADING=AS` options stand for, by column id. */
export const columnChoices = (options: string[], columns: Column[]) =>
  Object.fromEntries(
    options.map((option) => {
      const [, name = option, as = ''] = /^(.*)=(.*)$/s.exec(option) ?? [];
      const column = columns.find(
        ({ heading }) => heading.toLowerCase() === name.trim().toLowerCase(),
      );
      if (column) return [column.id, choiceOf(as.trim())];
      const headings = columns.map(({ heading }) => `"${heading}"`).join(', ');
      throw new ImportRefusal(
        `--column: no column is headed "${name}". The columns are ${headings}.`,
      );
    }),
  );
