import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { EmptyState } from '../../ui/ScreenStates';

export function HomeScreen(): ReactElement {
  return (
    <Screen title="Drawline" navigation="tab">
      <EmptyState
        icon={FlaskConical}
        title="No vials yet"
        message="Drawline works out the draw and keeps count of what is left."
      >
        <Button label="Add your first vial" onPress={() => router.navigate('/vial/new')} />
      </EmptyState>
    </Screen>
  );
}
