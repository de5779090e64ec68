export interface PublishingFacts {
  description: string;
  durationMin: number;
  kpiTags: readonly string[];
  modules: readonly { title: string; type: string; body: string | null }[];
}

export interface Gap {
  field: 'modules' | 'description' | 'durationMin' | 'kpiTags';
  message: string;
  /** Publishing is refused while a required gap is open. The others are advice. */
  required: boolean;
}

export const NEEDS_A_MODULE = 'Add at least one module.';

/** What a course still lacks, the most serious first. */
export function publishingGaps({
  description,
  durationMin,
  kpiTags,
  modules,
}: PublishingFacts): Gap[] {
  const advice = (field: Gap['field'], message: string): Gap => ({
    field,
    message,
    required: false,
  });
  return [
    modules.length === 0 && { field: 'modules' as const, message: NEEDS_A_MODULE, required: true },
    ...modules
      .filter(module => module.type === 'text' && !module.body)
      .map(module => advice('modules', `Write the text of “${module.title}”.`)),
    !description && advice('description', 'Describe what people will learn.'),
    durationMin === 0 && advice('durationMin', 'Say how long the course takes.'),
    kpiTags.length === 0 && advice('kpiTags', 'Tag the KPI that the course improves.'),
  ].filter(gap => gap !== false);
}
