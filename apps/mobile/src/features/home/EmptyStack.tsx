import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/ScreenStates';

interface EmptyStackProps {
  hasDoseLogs: boolean;
  onAddVial: () => void;
}

export function EmptyStack({ hasDoseLogs, onAddVial }: EmptyStackProps): ReactElement {
  return (
    <EmptyState
      icon={FlaskConical}
      title={hasDoseLogs ? 'No vials in use' : 'No vials yet'}
      message="Drawline works out the draw and keeps count of what is left."
    >
      <Button label={hasDoseLogs ? 'Add a vial' : 'Add your first vial'} onPress={onAddVial} />
      <Button
        label="Open the calculator"
        variant="text"
        onPress={() => router.navigate('/calculator')}
      />
    </EmptyState>
  );
}
