import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme/hooks';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The action that the user can take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-10">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-brandSoft">
        <Icon icon={icon} color="brand" size={28} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="mb-1 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const palette = usePalette();
  return (
    <View className="items-center py-10">
      <ActivityIndicator aria-label="Loading" color={palette.brand} />
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon={CircleAlert}
      title="This could not be loaded"
      message="Your records have not been changed."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryStateProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the loading or error state of `query`, or `children` with its data. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} />;
  if (query.data === undefined) return <LoadingState />;
  return children(query.data);
}
