import { type LinkEdit, linkEditSchema } from '@reef/core/controllers/contract';
import { changedFeeds } from '@reef/core/controllers/feeds';
import KeyRound from 'lucide-react-native/icons/key-round';
import { ListCard } from '@/components/Card';
import { ChoicesFields } from '@/components/controllers/ChoicesFields';
import { ServerForm } from '@/components/controllers/ServerForm';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { RecordScreen } from '@/components/RecordScreen';
import {
  announceRefresh,
  type Link,
  useLinkSensors,
} from '@/hooks/controllers';
import { useZodForm } from '@/hooks/forms';
import { useGo, useParams } from '@/hooks/navigation';
import { describeError } from '@/lib/api/errors';
import { changeLink } from '@/lib/controllers/service';

export function EditControllerScreen() {
  const { linkId } = useParams<'EditController'>();
  return (
    <RecordScreen kind="controllerLink" id={linkId} title="Controller">
      {(link) => <EditForm link={link} />}
    </RecordScreen>
  );
}

function EditForm({ link }: { link: Link }) {
  const { id, tankId, name, intervalMinutes, feeds = [] } = link;
  const go = useGo();
  const form = useZodForm(linkEditSchema, { name, intervalMinutes, feeds });
  const sensors = useLinkSensors(link);

  function save(edit: LinkEdit) {
    // A sensor that was chosen again after all keeps its readings.
    const replaceReadings = changedFeeds(feeds, edit.feeds)
      .map(({ paramKey }) => paramKey)
      .filter((key) => edit.replaceReadings?.includes(key));
    return changeLink(id, { ...edit, replaceReadings }).then(announceRefresh);
  }

  return (
    <ServerForm
      title="Edit controller"
      form={form}
      submitLabel="Save controller"
      onSubmit={save}
    >
      <ListCard>
        <ListRow
          icon={KeyRound}
          title="Address and sign-in"
          detail={link.address}
          onPress={() => go.to('ControllerSignIn', { tankId, linkId: id })}
        />
      </ListCard>
      {link.status === 'expired' && (
        <Notice tone="warn" message="Sign in again to choose other sensors." />
      )}
      {sensors.isFetching && <Notice message="Asking for its sensors…" />}
      {sensors.error && !sensors.isFetching && (
        <Notice
          tone="bad"
          message={describeError(sensors.error)}
          action={{ label: 'Try again', onPress: () => void sensors.refetch() }}
        />
      )}
      <ChoicesFields
        control={form.control}
        sensors={sensors.data ?? []}
        saved={feeds}
      />
    </ServerForm>
  );
}
