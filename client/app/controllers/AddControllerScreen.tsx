import {
  type Access,
  accessSchema,
  linkChoicesSchema,
  type LinkEdit,
  type Sensor,
} from '@reef/core/controllers/contract';
import { PROVIDERS } from '@reef/core/controllers/providers';
import { useState } from 'react';
import {
  AccessFields,
  ProviderField,
} from '@/components/controllers/AccessFields';
import { ChoicesFields } from '@/components/controllers/ChoicesFields';
import { OfflineNotice } from '@/components/controllers/OfflineNotice';
import { ServerForm } from '@/components/controllers/ServerForm';
import { Notice } from '@/components/Notice';
import { announceRefresh } from '@/hooks/controllers';
import { useZodForm } from '@/hooks/forms';
import { useParams } from '@/hooks/navigation';
import { addLink, findSensors } from '@/lib/controllers/service';

interface Found {
  access: Access;
  sensors: Sensor[];
}

const TITLE = 'Add controller';

export function AddControllerScreen() {
  const form = useZodForm<Access>(accessSchema, { provider: 'reef-pi' });
  const [found, setFound] = useState<Found>();
  if (found) {
    return <SensorsStep {...found} onBack={() => setFound(undefined)} />;
  }
  return (
    <ServerForm
      step={{ number: 1, of: 2 }}
      title={TITLE}
      form={form}
      submitLabel="Find sensors"
      onSubmit={async (access) =>
        setFound({ access, sensors: await findSensors(access) })
      }
    >
      <OfflineNotice />
      <ProviderField control={form.control} />
      <AccessFields control={form.control} />
    </ServerForm>
  );
}

function SensorsStep({ access, sensors, onBack }: Found & { onBack(): void }) {
  const { tankId } = useParams<'AddController'>();
  const { name } = PROVIDERS[access.provider];
  const form = useZodForm<LinkEdit>(linkChoicesSchema, {
    name,
    intervalMinutes: 30,
    feeds: [],
  });
  return (
    <ServerForm
      step={{ number: 2, of: 2 }}
      title={TITLE}
      form={form}
      submitLabel="Save controller"
      onSubmit={(choices) =>
        addLink({ ...choices, tankId, access }).then(announceRefresh)
      }
    >
      <Notice
        tone={sensors.length > 0 ? 'good' : 'warn'}
        title={`${name} answered`}
        message={
          sensors.length > 0
            ? 'Choose a sensor for each parameter that it measures.'
            : 'It has no sensors yet. Set one up there, then look again.'
        }
        action={{ label: 'Change', onPress: onBack }}
      />
      <ChoicesFields control={form.control} sensors={sensors} />
    </ServerForm>
  );
}
