import { useTanks } from '@/hooks/tanks';
import { ChipGroup } from '../Choices';
import { Select } from '../form/ChoiceFields';

const MOST_CHIPS = 4;

interface TankSwitcherProps {
  tankId: string | undefined;
  onChange: (tankId: string) => void;
}

/** Draws nothing for a keeper with one tank. */
export function TankSwitcher({ tankId, onChange }: TankSwitcherProps) {
  const options = (useTanks().data ?? []).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (options.length < 2) return null;
  const choice = { label: 'Tank', options, value: tankId, onChange };
  return options.length > MOST_CHIPS ? (
    <Select {...choice} />
  ) : (
    <ChipGroup {...choice} />
  );
}
