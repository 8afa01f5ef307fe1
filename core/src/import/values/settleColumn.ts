import {
  createCatalogue,
  type Catalogue,
  type CustomDefinition,
  type Parameter,
} from '../../parameters/catalogue';
import { newCustomKey } from '../../parameters/customParameters';
import type { Unit } from '../../parameters/unit';
import { canonicalUnitOf } from '../../parameters/units';
import type { Column } from '../layout/log';
import { LEAVE_OUT, NEW_PARAMETER, type ColumnChoice } from '../plan';
import { fileUnits } from './fileUnits';
import { inferUnits } from './inferUnit';

export interface TakenColumn {
  column: Column;
  parameter: Parameter;
  unit: Unit;
  /** Who said which unit it is. */
  unitFrom: 'file' | 'keeper' | 'figures';
  /** The keeper picked its parameter, so it never yields to another column. */
  isChosen: boolean;
  /** Set when the figures fit more than one unit. */
  openUnits?: Unit[];
  /** Set when the parameter has yet to be created. */
  definition?: CustomDefinition;
}

export interface LeftColumn {
  column: Column;
  whyLeftOut: string;
}

export const isTaken = (
  settled: TakenColumn | LeftColumn,
): settled is TakenColumn => 'parameter' in settled;

function asNewParameter(column: Column, catalogue: Catalogue) {
  const [, name = column.heading, bracketed = ''] =
    /^(.+?)\s*[([](.*)[)\]]$/.exec(column.heading) ?? [];
  const { key, label = name, unit = bracketed } = column.unlisted ?? {};
  const definition: CustomDefinition = {
    key: key ?? newCustomKey(label, catalogue),
    label: label.slice(0, 40),
    canonicalUnit: unit.slice(0, 16),
    defaultMin: 0,
    defaultMax: 1,
  };
  const parameter = createCatalogue([definition]).get(definition.key);
  return { parameter, definition };
}

function findParameter(
  column: Column,
  choice: ColumnChoice | undefined,
  catalogue: Catalogue,
): Pick<TakenColumn, 'parameter' | 'definition'> | undefined {
  const key = choice?.paramKey ?? column.meaning?.paramKey;
  const parameter = catalogue.all.find((each) => each.key === key);
  if (parameter) return { parameter };
  return column.unlisted || choice
    ? asNewParameter(column, catalogue)
    : undefined;
}

function doubtAbout({ doubt, meaning }: Column) {
  return meaning?.isDensity && !meaning.unitId
    ? 'it may be specific gravity or density in g/cm³, which differ by 4 ppt'
    : doubt;
}

/** Decides a column's parameter and unit, or why it is left out. */
export function settleColumn(
  column: Column,
  choice: ColumnChoice | undefined,
  catalogue: Catalogue,
): TakenColumn | LeftColumn {
  const leave = (whyLeftOut: string) => ({ column, whyLeftOut });
  if (choice?.paramKey === LEAVE_OUT) return leave('you chose to leave it out');
  const doubt = choice ? undefined : doubtAbout(column);
  if (doubt) return leave(doubt);
  const found = findParameter(column, choice, catalogue);
  if (!found) return leave('it is not a known parameter in a known unit');

  const { parameter } = found;
  const isAsHeaded = parameter.key === column.meaning?.paramKey;
  const meaning = isAsHeaded ? column.meaning : undefined;
  const isChosen = Boolean(
    choice &&
    (choice.paramKey === NEW_PARAMETER || !isAsHeaded || column.doubt),
  );
  const taken = { column, ...found, isChosen };
  const unitNamed = (id?: string) =>
    fileUnits(parameter).find((unit) => unit.id === id);

  const stated = unitNamed(meaning?.unitId);
  const chosen = unitNamed(choice?.unitId);
  if (stated && !chosen) return { ...taken, unit: stated, unitFrom: 'file' };
  if (meaning?.unitId && !chosen) {
    return leave(`${parameter.label} can't be read in ${meaning.unitId}`);
  }

  const fitting = stated ? [] : inferUnits(parameter, meaning, column);
  const openUnits = fitting.length > 1 ? fitting : undefined;
  if (chosen) return { ...taken, unit: chosen, unitFrom: 'keeper', openUnits };
  const unit = fitting[0] ?? (choice && canonicalUnitOf(parameter));
  return unit
    ? { ...taken, unit, unitFrom: 'figures', openUnits }
    : leave(`its figures are far too low for ${parameter.label}`);
}
