import {
  type Compound,
  type CompoundCitation,
  describeShelfLife,
  getCompoundSection,
  SECTION_NAMES,
  SECTION_TITLES,
  type SectionName,
} from '@drawline/reference';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/Card';
import { joinAmountsToUnits } from '../../ui/format/line-breaks';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function CompoundDetails({ compound }: { compound: Compound }): ReactElement {
  return (
    <>
      {SECTION_NAMES.map((sectionName) => (
        <TextSection key={sectionName} compound={compound} sectionName={sectionName} />
      ))}
      {compound.labelInfo && (
        <Section title="Regulatory label">
          <Card>
            <Text>{compound.labelInfo.brandNames.join(', ')}</Text>
            <Text variant="caption" color="muted">
              Label version: {compound.labelInfo.updated}. The label of your own product may be
              newer.
            </Text>
          </Card>
        </Section>
      )}
      <Section title="Sources">
        <Card>
          {compound.citations.map((citation, index) => (
            <CitationRow key={citation.key} citation={citation} citationNumber={index + 1} />
          ))}
        </Card>
      </Section>
    </>
  );
}

function TextSection({
  compound,
  sectionName,
}: {
  compound: Compound;
  sectionName: SectionName;
}): ReactElement {
  const { text, citations } = getCompoundSection(compound, sectionName);
  const citationNumbers = citations.map((citation) => compound.citations.indexOf(citation) + 1);
  return (
    <Section title={SECTION_TITLES[sectionName]}>
      <Card>
        <Text selectable>{joinAmountsToUnits(text)}</Text>
        {sectionName === 'dose' && compound.dosedInIU && (
          <Notice
            tone="caution"
            message="IU is not the same as the units on a syringe. Drawline never converts IU."
          />
        )}
        {sectionName === 'storage' && <Notice message={describeShelfLife(compound)} />}
        {citations.length > 0 && (
          <Text variant="monoCaption" color="muted">
            {citations.length === 1 ? 'Source' : 'Sources'} {citationNumbers.join(', ')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function CitationRow({
  citation,
  citationNumber,
}: {
  citation: CompoundCitation;
  citationNumber: number;
}): ReactElement {
  const details = [
    citation.source,
    citation.year,
    citation.pmid && `PMID ${citation.pmid}`,
    citation.doi && `DOI ${citation.doi}`,
    citation.setId && `Label ${citation.setId}`,
    citation.euNumber,
    citation.nct,
  ];
  return (
    <View className="flex-row gap-2">
      <Text variant="monoCaptionStrong" color="brand" className="min-w-5">
        {citationNumber}
      </Text>
      <View className="flex-1">
        <Text variant="caption" selectable>
          {citation.title}
        </Text>
        <Text variant="caption" color="muted" selectable>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {citation.relatedCompound !== undefined && (
          <Text variant="captionStrong" color="muted">
            About a related compound: {citation.relatedCompound}
          </Text>
        )}
      </View>
    </View>
  );
}
