import type { UseQueryResult } from '@tanstack/react-query';
import { Loaded } from './Loaded';
import { Screen } from './Screen';

interface LoadingScreenProps {
  title: string;
  query: UseQueryResult;
}

/** Stands in for a form until what it starts from has been read. */
export function LoadingScreen({ title, query }: LoadingScreenProps) {
  return (
    <Screen narrow title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
