import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Button from './Button';
import Spinner from './Spinner';
import StatusPanel from './StatusPanel';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError' | 'refetch'>;
  /** Completes "We couldn’t open …", such as `your favourites`. */
  subject: string;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, or `children` with its data. */
export default function QueryBoundary<Data>({
  query,
  subject,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <StatusPanel
        emojiName="cooking"
        title={`We couldn’t open ${subject}`}
        message="Nothing has been lost. Give it another go."
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </StatusPanel>
    );
  }
  if (query.data === undefined) {
    return (
      <View className="grow items-center justify-center py-16">
        <Spinner size="large" />
      </View>
    );
  }
  return children(query.data);
}
