import { z } from 'zod';

const text = z.string().min(1);
const citationKeys = z.array(text);

const citationSchema = z.strictObject({
  key: text,
  title: text,
  year: z.int().nullable(),
  source: text,
  kind: z.enum([
    'label',
    'human-study',
    'human-pk',
    'preclinical',
    'review',
    'analytical',
    'case-report',
    'dataset',
  ]),
  pmid: z.string().regex(/^\d+$/).optional(),
  doi: z.string().startsWith('10.').optional(),
  /** The DailyMed set id of a US label. */
  setId: z.guid().optional(),
  euNumber: text.optional(),
  nct: z
    .string()
    .regex(/^NCT\d{8}$/)
    .optional(),
  /** Set when the source is about this related compound and not the entry's own. */
  relatedCompound: text.optional(),
});

export const compoundSchema = z.strictObject({
  /** Permanent, because vials store it. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  name: text,
  aliases: z.array(text),
  freeTier: z.boolean(),
  dosedInIU: z.boolean(),
  regulatoryStatus: z.enum([
    'approved-us',
    'approved-elsewhere',
    'unconfirmed',
    'investigational',
    'research-only',
  ]),
  /** The strongest evidence cited about this compound itself. */
  evidenceKind: z.enum(['label', 'human-study', 'animal-or-laboratory', 'none']),
  overview: text,
  doseRangeText: text,
  /** Null unless the sources give one figure for humans. */
  halfLifeHours: z.number().positive().nullable(),
  halfLifeText: text,
  storageText: text,
  shelfLifeDays: z.int().min(0).max(365),
  shelfLifeBasis: z.enum(['label', 'default']),
  reconGuidance: text,
  studySummary: text,
  safetyText: text,
  labelInfo: z.strictObject({ brandNames: z.array(text).min(1), updated: text }).nullable(),
  citations: z.array(citationSchema),
  /** The `key`s of the citations that each section's figures come from. */
  citationKeys: z.strictObject({
    dose: citationKeys,
    halfLife: citationKeys,
    storage: citationKeys,
    reconstitution: citationKeys,
    studies: citationKeys,
    safety: citationKeys,
  }),
});

export type Compound = z.infer<typeof compoundSchema>;
export type CompoundCitation = z.infer<typeof citationSchema>;
export type SectionName = keyof Compound['citationKeys'];
