import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import type { Link } from '@/hooks/controllers';
import { useRecord } from '@/hooks/records';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';

interface WithLinkProps {
  id: string;
  children: (link: Link) => ReactNode;
}

export function WithLink({ id, children }: WithLinkProps) {
  const link = useRecord('controllerLink', id);
  if (link.data) return children(link.data);
  return (
    <Screen narrow title="Controller">
      <Loaded query={link}>
        {() => (
          <EmptyState
            icon={SearchX}
            title="This controller isn't here"
            message="It was removed, or it hasn't reached this device yet."
          />
        )}
      </Loaded>
    </Screen>
  );
}
