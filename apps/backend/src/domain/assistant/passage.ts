import type { Citation } from '@drawline/core/assistant';
import {
  type Compound,
  type CompoundCitation,
  type CompoundSection,
  getCompoundSection,
  REGULATORY_STATUS_LABELS,
  SECTION_NAMES,
  SECTION_TITLES,
  type SectionName,
} from '@drawline/reference';

export type Topic = SectionName | 'overview';

export const TOPICS: Topic[] = ['overview', ...SECTION_NAMES];

const TOPIC_TITLES: Record<Topic, string> = { ...SECTION_TITLES, overview: 'Overview' };

/** One section of one reference entry. */
export interface Passage {
  id: string;
  compoundId: string;
  compoundName: string;
  topic: Topic;
  heading: string;
  text: string;
  citations: Citation[];
}

/** The overview has no citations of its own. It summarizes the entry, so it cites all its sources. */
function getOverviewSection({ overview, regulatoryStatus, citations }: Compound): CompoundSection {
  return { text: `${overview} Status: ${REGULATORY_STATUS_LABELS[regulatoryStatus]}.`, citations };
}

function toCitation({ title, year, source, relatedCompound }: CompoundCitation): Citation {
  const note = relatedCompound ? ` (about a related compound: ${relatedCompound})` : '';
  return { title, year, source: `${source}${note}` };
}

export function getPassage(compound: Compound, topic: Topic): Passage {
  const { text, citations } =
    topic === 'overview' ? getOverviewSection(compound) : getCompoundSection(compound, topic);
  return {
    id: `${compound.id}/${topic}`,
    compoundId: compound.id,
    compoundName: compound.name,
    topic,
    heading: `${compound.name}: ${TOPIC_TITLES[topic]}`,
    text,
    citations: citations.map(toCitation),
  };
}

export function listPassages(compound: Compound): Passage[] {
  return TOPICS.map((topic) => getPassage(compound, topic));
}
