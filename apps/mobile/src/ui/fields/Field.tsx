import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  className?: string;
}

export const CONTROL_CLASS =
  'min-h-12 flex-row items-center gap-2 rounded-[10px] border bg-card px-3';

/** Puts a label above a control and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon icon={CircleAlert} color="danger" size={15} />
      </View>
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
