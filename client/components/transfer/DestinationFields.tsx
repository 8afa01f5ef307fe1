import { LEAVE_OUT, type ImportPlan } from '@reef/core/import/plan';
import type { Identified } from '@reef/core/records/kinds';
import { useTanks } from '@/hooks/tanks';
import type { Destinations } from '@/lib/transfer/newReadings';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';

/** A name that a tank has goes to that tank; for others the keeper is asked. */
export function destinationsOf(
  plan: ImportPlan,
  chosen: Map<string, string>,
  tanks: Identified<'tank'>[],
  openedFrom: string,
) {
  const named = (name: string) =>
    tanks.find((tank) => tank.name.toLowerCase() === name.toLowerCase())?.id;
  const suggest = (name: string) =>
    named(name) ?? (plan.tanks.length === 1 ? openedFrom : undefined);
  const answers = plan.tanks.map(
    (name) => [name, chosen.get(name) ?? suggest(name)] as const,
  );
  const destinations: Destinations = new Map(
    answers.map(([name, id]) => [name, id === LEAVE_OUT ? undefined : id]),
  );
  return { destinations, unanswered: answers.filter(([, id]) => !id).length };
}

interface DestinationFieldsProps {
  plan: ImportPlan;
  chosen: Map<string, string>;
  destinations: Destinations;
  onChoose: (name: string, tankId: string) => void;
}

export function DestinationFields({
  plan,
  chosen,
  destinations,
  onChoose,
}: DestinationFieldsProps) {
  const options = (useTanks().data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const isSeveral = plan.tanks.length > 1;
  if (isSeveral) options.push({ value: LEAVE_OUT, label: 'Leave out' });
  if (plan.tanks.length === 0) return null;
  return (
    <FormGroup title={isSeveral ? 'Which tank is which?' : 'Tank'}>
      {[...plan.tanks].sort().map((name) => {
        const unnamed = isSeveral ? 'Rows with no tank' : 'Import into';
        const label = name ? `Import “${name}” into` : unnamed;
        return (
          <Field key={name} label={label}>
            <Select
              label={label}
              options={options}
              value={destinations.get(name) ?? chosen.get(name)}
              onChange={(tankId) => onChoose(name, tankId)}
            />
          </Field>
        );
      })}
    </FormGroup>
  );
}
