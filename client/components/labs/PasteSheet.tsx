import { createCatalogue } from '@reef/core/parameters/catalogue';
import { formatMeasured } from '@reef/core/parameters/format';
import { displayUnit } from '@reef/core/parameters/units';
import { dateText } from '@reef/core/time/dateText';
import { counted } from '@reef/core/verdict/wording';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { type PastedLab, usePastedLab } from '@/hooks/labForm';
import { useCatalogue } from '@/hooks/parameters';
import { useSettings } from '@/hooks/settings';
import { describeError } from '@/lib/api/errors';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

const MOST_SKIPPED = 30;

interface PasteSheetProps {
  /** The parameters that already have a result in the form. */
  filledKeys: string[];
  onFill: (pasted: PastedLab) => void;
  onClose: () => void;
}

/** Reads a lab's results from copied text, and shows them before the form takes them. */
export function PasteSheet({ filledKeys, onFill, onClose }: PasteSheetProps) {
  const [text, setText] = useState('');
  const settled = useDeferredValue(text);
  const { data, error } = usePastedLab(settled);
  const pasted = settled === text ? data : undefined;
  const count = pasted?.readings.length ?? 0;
  return (
    <Sheet
      visible
      title="Paste results"
      onClose={onClose}
      footer={
        <Button
          label={count > 0 ? `Fill in ${counted(count, 'result')}` : 'Fill in'}
          disabled={count === 0}
          onPress={() => pasted && onFill(pasted)}
        />
      }
    >
      <Field
        label="Copied text"
        hint="Select the results in the lab's PDF or web page, copy them, and paste them here."
      >
        <Input
          multiline
          autoFocus
          aria-label="Copied text"
          autoCapitalize="none"
          autoCorrect={false}
          className="max-h-32"
          value={text}
          onChangeText={setText}
        />
      </Field>
      {error && <Notice tone="warn" message={describeError(error)} />}
      {data && <Preview pasted={data} filledKeys={filledKeys} />}
    </Sheet>
  );
}

function Preview({
  pasted,
  filledKeys,
}: {
  pasted: PastedLab;
  filledKeys: string[];
}) {
  const { readings, newParameters, skipped, date } = pasted;
  const known = useCatalogue();
  const added = createCatalogue(newParameters);
  const settings = useSettings();
  return (
    <>
      {!!date && <AppText>Sampled on {dateText(date)}</AppText>}
      {readings.length > 0 && (
        <Section title="Results" testID="pasted-results">
          {readings.map((reading, index) => {
            const isNew = known.get(reading.paramKey).isUnknown;
            const parameter = (isNew ? added : known).get(reading.paramKey);
            const remark = isNew
              ? 'new parameter'
              : filledKeys.includes(parameter.key) && 'replaces yours';
            return (
              <View key={index} className="flex-row justify-between gap-3 px-1">
                <AppText className="shrink">
                  {parameter.label}
                  {remark && <AppText variant="small"> ({remark})</AppText>}
                </AppText>
                <AppText variant="strong" className="shrink text-right">
                  {formatMeasured(
                    reading,
                    parameter,
                    displayUnit(parameter, settings),
                  )}
                </AppText>
              </View>
            );
          })}
        </Section>
      )}
      {skipped.length > 0 && (
        <Section
          title={`Left out: ${counted(skipped.length, 'line')}`}
          testID="pasted-left-out"
        >
          {skipped.slice(0, MOST_SKIPPED).map(({ text, reason }, index) => (
            <View key={index} className="px-1">
              <AppText variant="caption" colour="ink" numberOfLines={1}>
                {text}
              </AppText>
              <AppText variant="small">{reason}</AppText>
            </View>
          ))}
        </Section>
      )}
    </>
  );
}
