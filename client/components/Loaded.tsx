import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColours } from '@/hooks/theme';
import { describeError } from '@/lib/api/errors';
import { Notice } from './Notice';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      className="py-10"
      color={useColours().primary}
    />
  );
}

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

export function Loaded<T>({ query, children }: LoadedProps<T>) {
  if (query.isPending) return <Spinner />;
  if (query.isError) {
    return (
      <Notice
        tone="bad"
        message={describeError(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }
  return children(query.data);
}
