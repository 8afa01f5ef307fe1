import type { Feed, Sensor } from '@reef/core/controllers/contract';
import { sensorUnit } from '@reef/core/controllers/sensorUnit';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { ChipGroup } from '../Choices';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';

interface FeedFieldProps {
  parameter: Parameter;
  sensors: Sensor[];
  feed?: Feed;
  onChange: (feed?: Feed) => void;
}

/** One parameter's sensor, and its unit where the sensor doesn't name one. */
export function FeedField({
  parameter,
  sensors,
  feed,
  onChange,
}: FeedFieldProps) {
  const unitOf = (sensor: Sensor) => sensorUnit(parameter, sensor.unit);
  const chosen = sensors.find(({ id }) => id === feed?.sensorId);
  const likeliestFirst = [
    ...sensors.filter(unitOf),
    ...sensors.filter((sensor) => !unitOf(sensor)),
  ];
  const options = [
    { value: undefined, label: 'Not read' },
    // Still offered when the controller is away or no longer lists it.
    ...(feed && !chosen
      ? [{ value: feed.sensorId, label: feed.sensorName }]
      : []),
    ...likeliestFirst.map(({ id, name, unit }) => ({
      value: id,
      label: name,
      detail: [unit, id].filter(Boolean).join(' · '),
    })),
  ];

  const choose = (id: string | undefined) => {
    if (id === feed?.sensorId) return;
    const sensor = sensors.find((each) => each.id === id);
    onChange(
      sensor && {
        paramKey: parameter.key,
        sensorId: sensor.id,
        sensorName: sensor.name.slice(0, 255),
        unit: unitOf(sensor)?.id ?? parameter.canonicalUnit,
      },
    );
  };

  const unitQuestion = `${parameter.label} is sent in`;
  return (
    <>
      <Field label={parameter.label}>
        <Select
          label={`${parameter.label} sensor`}
          options={options}
          value={feed?.sensorId}
          onChange={choose}
        />
      </Field>
      {feed && chosen && !unitOf(chosen) && parameter.units.length > 1 && (
        <Field
          label={unitQuestion}
          hint={
            chosen.unit &&
            `The sensor says “${chosen.unit}”, which is none of these. Check that it measures ${parameter.label}.`
          }
        >
          <ChipGroup
            label={unitQuestion}
            options={parameter.units.map(({ id, label }) => ({
              value: id,
              label,
            }))}
            value={feed.unit}
            onChange={(unit) => onChange({ ...feed, unit })}
          />
        </Field>
      )}
    </>
  );
}
