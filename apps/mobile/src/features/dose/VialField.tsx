import type { Vial } from '@drawline/core/records';
import { uniqBy } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { getVialName } from '../../data/vial-name';
import { useCourseVials, useStack } from '../../data/vials/hooks';
import { describeSolution } from '../../parts/draw/draw-text';
import { SelectField } from '../../ui/fields/SelectField';
import { formatDate } from '../../ui/format/dates';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

interface VialFieldProps {
  vial: Vial;
  onChange: (vial: Vial) => void;
}

export function describeVial(vial: Vial): string {
  return `${describeSolution(vial)}, mixed ${formatDate(vial.reconstitutedAt)}`;
}

/** Offers the unlocked vials of the stack, and the predecessor and the successor of `vial`. */
export function VialField({ vial, onChange }: VialFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const stackEntries = useStack().data?.entries ?? [];
  const courseVials = useCourseVials(vial.courseId).data ?? [];
  const stackVials = stackEntries.filter((entry) => !entry.isLocked).map((entry) => entry.vial);
  const adjacentVials = courseVials.filter(
    ({ id, previousVialId }) => id === vial.previousVialId || previousVialId === vial.id,
  );
  const vials = uniqBy([vial, ...stackVials, ...adjacentVials], ({ id }) => id);
  return (
    <>
      <SelectField
        label="Vial"
        valueText={getVialName(vial)}
        hint={describeVial(vial)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Vial"
          options={vials.map((value) => ({
            value,
            title: getVialName(value),
            subtitle: describeVial(value),
          }))}
          value={vial}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
