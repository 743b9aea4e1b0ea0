import { getExpiryDate } from '@drawline/core/vials';
import { describeShelfLife } from '@drawline/reference';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCurrentTime } from '../../data/current-time';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/fields/DateField';
import { DayCountField } from '../../ui/fields/DayCountField';
import { formatDate } from '../../ui/format/dates';
import { showAlert } from '../../ui/overlays/dialog-store';
import { Text } from '../../ui/Text';
import { findCompoundByName } from './compound-name';
import { SHELF_LIFE_RANGE, shelfLifeSchema, type VialFormValues } from './vial-schema';

export function ShelfLifeCard(): ReactElement {
  const { today } = useCurrentTime();
  const { control } = useFormContext<VialFormValues>();
  const { field: dateField } = useController({ control, name: 'reconstitutedAt' });
  const { field: shelfLifeField, formState } = useController({ control, name: 'shelfLifeDays' });
  const compound = findCompoundByName(useWatch({ control, name: 'compoundName' }));
  const shelfLife = shelfLifeSchema.safeParse(shelfLifeField.value);
  const expiresOn = shelfLife.success
    ? getExpiryDate({ reconstitutedAt: dateField.value, shelfLifeDays: shelfLife.data })
    : null;
  return (
    <Card>
      <View className="flex-row flex-wrap gap-3">
        <DateField
          label="Mixed on"
          value={dateField.value}
          today={today}
          maxDate={today}
          onChange={dateField.onChange}
          className="min-w-[144px] flex-1"
        />
        <DayCountField
          label="Shelf life"
          range={SHELF_LIFE_RANGE}
          value={shelfLifeField.value}
          isSubmitted={formState.isSubmitted}
          onChangeText={shelfLifeField.onChange}
          className="min-w-[100px] flex-1"
        />
      </View>
      <View className="gap-0.5">
        {expiresOn !== null && (
          <Text variant="bodyStrong" color={expiresOn < today ? 'danger' : 'ink'}>
            {expiresOn < today ? 'Expired' : 'Expires'} {formatDate(expiresOn)}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {describeShelfLife(compound)}
        </Text>
      </View>
      {compound && (
        <Button
          variant="secondary"
          icon={Thermometer}
          label="How to store it"
          onPress={() =>
            void showAlert({ title: `Storing ${compound.name}`, message: compound.storageText })
          }
        />
      )}
    </Card>
  );
}
