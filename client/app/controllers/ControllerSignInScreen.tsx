import { type Access, accessSchema } from '@reef/core/controllers/contract';
import { AccessFields } from '@/components/controllers/AccessFields';
import { OfflineNotice } from '@/components/controllers/OfflineNotice';
import { ServerForm } from '@/components/controllers/ServerForm';
import { WithLink } from '@/components/controllers/WithLink';
import { announceRefresh, type Link } from '@/hooks/controllers';
import { useZodForm } from '@/hooks/forms';
import { useGo, useParams } from '@/hooks/navigation';
import { changeLink } from '@/lib/controllers/service';

export function ControllerSignInScreen() {
  const { linkId } = useParams<'ControllerSignIn'>();
  return (
    <WithLink id={linkId}>{(link) => <SignInForm link={link} />}</WithLink>
  );
}

function SignInForm({ link }: { link: Link }) {
  const { id, name, provider, address } = link;
  const go = useGo();
  const form = useZodForm(accessSchema, {
    provider,
    address,
  } as Partial<Access>);
  return (
    <ServerForm
      eyebrow={name}
      title="Reconnect"
      form={form}
      submitLabel="Connect"
      onSubmit={async (access) => {
        announceRefresh(await changeLink(id, { access }));
        go.back();
      }}
    >
      <OfflineNotice />
      <AccessFields control={form.control} />
    </ServerForm>
  );
}
