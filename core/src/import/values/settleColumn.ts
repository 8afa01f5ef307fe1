import { createCatalogue, type Catalogue } from '../../parameters/catalogue';
import { newCustomKey } from '../../parameters/customParameters';
import { canonicalUnitOf } from '../../parameters/units';
import { choiceFor, type Column, type Log, type Taken } from '../layout/log';
import { LEAVE_OUT } from '../plan';
import { quoted } from '../sheet';
import { fileUnits } from './fileUnits';
import { betterUnits, inferUnits, spreadOf } from './inferUnit';

const DENSITY =
  'it may be specific gravity or density in g/cm³, which differ by 4 ppt';

function newDefinition({ heading, unlisted }: Column, catalogue: Catalogue) {
  const [, name = heading, bracketed = ''] =
    /^(.+?)\s*[([](.*)[)\]]$/.exec(heading) ?? [];
  const { key, label = name, unit = bracketed } = unlisted ?? {};
  return {
    key: key ?? newCustomKey(label, catalogue),
    label: label.slice(0, 40),
    canonicalUnit: unit.slice(0, 16),
    defaultMin: 0,
    defaultMax: 0.001,
  };
}

/** The column's parameter and unit, or why it is left out. */
function decide(column: Column, log: Log): Taken | string {
  const choice = choiceFor(log, column.id);
  if (choice?.paramKey === LEAVE_OUT) return 'you chose to leave it out';
  const { isDensity, unitId, paramKey: headed } = column.meaning ?? {};
  const doubt = isDensity && !unitId ? DENSITY : column.doubt;
  if (doubt && !choice) return doubt;
  const paramKey = choice?.paramKey ?? headed;
  const known = log.catalogue.all.find(({ key }) => key === paramKey);
  if (!known && !column.unlisted && !choice?.paramKey) {
    return 'it is not a known parameter in a known unit';
  }
  const fresh = newDefinition(column, log.catalogue);
  const parameter = known ?? createCatalogue([fresh]).get(fresh.key);

  const meaning = parameter.key === headed ? column.meaning : undefined;
  const units = fileUnits(parameter);
  const stated = units.find(({ id }) => id === meaning?.unitId);
  const chosen = units.find(({ id }) => id === choice?.unitId);
  if (meaning?.unitId && !stated && !chosen) {
    return `${parameter.label} can't be read in ${meaning.unitId}`;
  }
  const { typical, ends } = spreadOf(column, parameter);
  const fitting = stated
    ? [stated]
    : inferUnits(parameter, meaning?.countedAs, typical);
  const assumed = fitting[0] ?? (choice && canonicalUnitOf(parameter));
  if (!assumed) return `its figures are far too low for ${parameter.label}`;

  const better = column.isExact ? [] : betterUnits(ends, parameter, assumed);
  const options = better[0] ? better.concat(stated ?? []) : fitting;
  if (better[0] ?? fitting[1]) {
    const message = `Which unit is ${quoted(column.heading)} in: ${options.map(({ name }) => name).join(' or ')}? ${better[0] ? `Its figures don't fit ${assumed.name}.` : 'Its heading names none.'}`;
    const about = { columnId: column.id, paramKey: parameter.key };
    log.ask({ kind: 'unit', ...about, options, message }, chosen);
  }
  return {
    parameter,
    unit: chosen ?? assumed,
    unitFrom: chosen ? 'keeper' : stated ? 'file' : 'figures',
    isChosen: Boolean(choice && (!meaning || !known || column.doubt)),
    definition: known ? undefined : fresh,
    readings: 0,
    unusualRows: [],
  };
}

export function settleColumn(column: Column, log: Log) {
  const decision = column.role ? undefined : decide(column, log);
  if (typeof decision === 'string') column.whyLeftOut = decision;
  else column.taken = decision;
}
