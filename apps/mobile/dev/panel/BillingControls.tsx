import { type Entitlement, entitlementSchema } from '@drawline/core/plans';
import type { ReactElement } from 'react';
import { useDatabase } from '../../src/data/database/hooks';
import { useSettings } from '../../src/data/settings/hooks';
import { useAsyncAction } from '../../src/ui/use-async-action';
import { useDevState } from '../dev-state';
import { grantPlan } from '../stand-ins/billing';
import { ChoiceField } from './ChoiceField';

export function BillingControls(): ReactElement {
  const database = useDatabase();
  const { entitlement } = useSettings();
  const billingMode = useDevState((state) => state.billingMode);
  const selectPlan = useAsyncAction((plan: Entitlement['plan']) => grantPlan(database, plan));
  return (
    <>
      <ChoiceField
        label="Plan (annual starts a trial)"
        options={entitlementSchema.shape.plan.options}
        value={entitlement.plan}
        onChange={selectPlan.run}
      />
      <ChoiceField
        label="Store response"
        options={['succeed', 'cancel', 'fail']}
        value={billingMode}
        onChange={(mode) => useDevState.setState({ billingMode: mode })}
      />
    </>
  );
}
