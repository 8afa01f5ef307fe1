import type { Feed, LinkEdit, Sensor } from '@reef/core/controllers/contract';
import { changedFeeds } from '@reef/core/controllers/feeds';
import { describeInterval } from '@reef/core/controllers/wording';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useCatalogue } from '@/hooks/parameters';
import { useField } from '@/hooks/forms';
import { Button } from '../Button';
import { SelectField } from '../form/ChoiceFields';
import { FormGroup } from '../form/FormGroup';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { PickerSheet } from '../PickerSheet';
import { FeedField } from './FeedField';
import { OldReadingsField } from './OldReadingsField';

const USUALLY_PROBED = ['temperature', 'ph', 'salinity', 'orp'];

const INTERVALS = [15, 30, 60, 120, 240, 360, 720, 1440].map((value) => ({
  value,
  label: describeInterval(value),
}));

interface ChoicesFieldsProps {
  control: Control<LinkEdit>;
  sensors: Sensor[];
  /** The feeds as they are saved, when a controller is edited. */
  saved?: Feed[];
}

export function ChoicesFields({
  control,
  sensors,
  saved = [],
}: ChoicesFieldsProps) {
  const catalogue = useCatalogue();
  const {
    value: feeds = [],
    error,
    onChange,
  } = useField<Feed[], LinkEdit>({
    control,
    name: 'feeds',
  });
  const [shown, setShown] = useState([
    ...new Set([...USUALLY_PROBED, ...feeds.map((feed) => feed.paramKey)]),
  ]);
  const [isPicking, setIsPicking] = useState(false);
  const givenUp = changedFeeds(saved, feeds);

  return (
    <>
      {error && <Notice tone="bad" message={error} />}
      <FormGroup title="Sensors">
        {shown.map((key) => (
          <FeedField
            key={key}
            parameter={catalogue.get(key)}
            sensors={sensors}
            feed={feeds.find((feed) => feed.paramKey === key)}
            onChange={(changed) =>
              onChange([
                ...feeds.filter((feed) => feed.paramKey !== key),
                ...(changed ? [changed] : []),
              ])
            }
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label="Another parameter"
          onPress={() => setIsPicking(true)}
        />
      </FormGroup>
      {givenUp.length > 0 && (
        <FormGroup title="Readings so far">
          {givenUp.map((old) => (
            <OldReadingsField
              key={old.paramKey}
              control={control}
              old={old}
              parameter={catalogue.get(old.paramKey)}
              hasSuccessor={feeds.some((f) => f.paramKey === old.paramKey)}
            />
          ))}
        </FormGroup>
      )}
      <FormGroup title="Details">
        <TextField control={control} name="name" label="Name" />
        <SelectField
          control={control}
          name="intervalMinutes"
          label="Read every"
          options={INTERVALS}
          hint="It is also read when you open the app."
        />
      </FormGroup>
      <PickerSheet
        label="Parameter"
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        options={catalogue.all
          .filter(({ key }) => !shown.includes(key))
          .map(({ key, label }) => ({ value: key, label }))}
        value={undefined}
        onChange={(key) => setShown([...shown, key])}
      />
    </>
  );
}
