import { getSiteLabel } from '@drawline/core/sites';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { type ReactElement, useState } from 'react';
import { useSiteUsage } from '../../data/sites/hooks';
import { Button } from '../../ui/Button';
import { SelectField } from '../../ui/fields/SelectField';
import { Sheet } from '../../ui/overlays/Sheet';
import { QueryState } from '../../ui/ScreenStates';
import { BodyMap } from './BodyMap';

interface SiteFieldProps {
  value: string | null;
  onChange: (siteId: string | null) => void;
}

export function SiteField({ value, onChange }: SiteFieldProps): ReactElement {
  const usageQuery = useSiteUsage();
  const [isOpen, setIsOpen] = useState(false);
  const siteLabel = value === null ? null : getSiteLabel(value);

  function clearSite(): void {
    onChange(null);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label="Site"
        icon={PersonStanding}
        placeholder="Not recorded"
        valueText={siteLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={siteLabel ?? 'Choose a site'}
          onClose={() => setIsOpen(false)}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
        >
          <QueryState query={usageQuery}>
            {(usage) => <BodyMap usage={usage} selectedSiteId={value} onSelect={onChange} />}
          </QueryState>
          <Button label="Do not record a site" variant="text" onPress={clearSite} />
        </Sheet>
      )}
    </>
  );
}
