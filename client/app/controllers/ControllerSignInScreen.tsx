import { type Access, accessSchema } from '@reef/core/controllers/contract';
import { AccessFields } from '@/components/controllers/AccessFields';
import { OfflineNotice } from '@/components/controllers/OfflineNotice';
import { ServerForm } from '@/components/controllers/ServerForm';
import { RecordScreen } from '@/components/RecordScreen';
import { announceRefresh, type Link } from '@/hooks/controllers';
import { useZodForm } from '@/hooks/forms';
import { useParams } from '@/hooks/navigation';
import { changeLink } from '@/lib/controllers/service';

export function ControllerSignInScreen() {
  const { linkId } = useParams<'ControllerSignIn'>();
  return (
    <RecordScreen kind="controllerLink" id={linkId} title="Controller">
      {(link) => <SignInForm link={link} />}
    </RecordScreen>
  );
}

function SignInForm({ link }: { link: Link }) {
  const { id, name, provider, address, user } = link;
  const form = useZodForm(accessSchema, {
    provider,
    address,
    user,
  } as Partial<Access>);
  return (
    <ServerForm
      eyebrow={name}
      title="Reconnect"
      form={form}
      submitLabel="Connect"
      onSubmit={(access) => changeLink(id, { access }).then(announceRefresh)}
    >
      <OfflineNotice />
      <AccessFields control={form.control} />
    </ServerForm>
  );
}
