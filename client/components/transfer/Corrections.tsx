import type { Measured } from '@reef/core/parameters/exactValue';
import { formatReading, withUnit } from '@reef/core/parameters/format';
import { displayUnit } from '@reef/core/parameters/units';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import type { Placed } from '@/lib/transfer/newReadings';
import { ChipGroup } from '../Choices';
import { Field } from '../form/Field';
import { FormGroup } from '../form/FormGroup';
import { PagedRows } from './PagedRows';

const CHOICES = [
  { value: true, label: 'Replace' },
  { value: false, label: 'Keep both' },
];

interface CorrectionsProps {
  corrections: Placed[];
  replaces: boolean | undefined;
  onChoose: (replaces: boolean) => void;
}

/** Rows whose value differs from the one that the tank has for them. */
export function Corrections({
  corrections,
  replaces,
  onChoose,
}: CorrectionsProps) {
  const catalogue = useCatalogue();
  const settings = useSettings();
  if (corrections.length === 0) return null;

  function describe({
    reading,
    corrects = reading,
  }: Omit<Placed, 'corrects'> & { corrects?: Measured }) {
    const parameter = catalogue.get(reading.paramKey);
    const unit = displayUnit(parameter, settings);
    const [was, now] = [corrects, reading].map((each) =>
      withUnit(formatReading(each, unit), unit),
    );
    return `${parameter.label} on ${dateText(reading.takenAt)}: ${was} in the tank, ${now} in the file`;
  }
  return (
    <>
      <FormGroup title="The file has changed">
        <Field
          label={`The file gives another value for ${counted(corrections.length, 'reading')} in the tank. Replace what the tank has?`}
        >
          <ChipGroup
            label="Changed values"
            options={CHOICES}
            value={replaces}
            onChange={onChoose}
          />
        </Field>
      </FormGroup>
      <PagedRows
        title="Changed values"
        items={corrections}
        shownAtFirst={5}
        describe={(each) => ({
          row: each.reading.row,
          sheet: each.reading.sheet,
          reason: describe(each),
        })}
      />
    </>
  );
}
