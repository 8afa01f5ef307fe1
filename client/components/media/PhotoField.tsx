import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { type BoundField, useField } from '@/hooks/forms';
import { useMediaPicker } from '@/hooks/picking';
import { useAction } from '@/hooks/store';
import { stageMedia, unstageMedia } from '@/lib/media/adding';
import { Button } from '../Button';
import { Field } from '../form/Field';
import { AlbumChooser, type AlbumScope } from './AlbumChooser';
import { MediaPickerSheet } from './MediaPickerSheet';
import { PhotoPreview } from './PhotoPreview';

/**
 * Holds a media id. A new photo stays on the device, with the form's draft,
 * until the form saves what `mediaWrites` gives for that id.
 */
export function PhotoField<T extends FieldValues>({
  control,
  name,
  label,
  hint,
  album,
}: BoundField<T> & {
  /** Also offers the photos that are already there. */
  album?: AlbumScope;
}) {
  const { value, error, onChange } = useField<string, T>({ control, name });
  const replace = useAction(async (next: string | undefined, store) => {
    onChange(next);
    if (value) await unstageMedia(store, value);
  });
  const picker = useMediaPicker({
    onPicked: async (picked, store) =>
      replace.mutate(await stageMedia(store, picked)),
  });
  const noun = label.toLowerCase();

  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row flex-wrap items-center gap-2">
        {value && <PhotoPreview mediaId={value} label={label} />}
        <Button
          compact
          variant="secondary"
          icon={value ? undefined : ImagePlus}
          label={value ? 'Change' : 'Add photo'}
          name={`${value ? 'Change' : 'Add'} ${noun}`}
          busy={picker.busy}
          onPress={picker.choose}
        />
        {album && <AlbumChooser {...album} onChoose={replace.mutate} />}
        {value && (
          <Button
            compact
            variant="plain"
            label="Remove"
            name={`Remove ${noun}`}
            onPress={() => replace.mutate(undefined)}
          />
        )}
      </View>
      <MediaPickerSheet picker={picker} />
    </Field>
  );
}
