import { CERTIFICATE_TEMPLATES, type CertificateTemplate } from '@learning/core/contract/certificates';
import type { CatalogItem, CourseDetail, CourseIcon, CourseInput } from '@learning/core/contract/courses';
import { useState, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useBoundField } from '../../hooks/useBoundField';
import { useCourseSearchInfiniteQuery } from '../../services/CourseService';
import { useListsQuery } from '../../services/PeopleService';
import { Card } from '../Card';
import { FormInstantField, FormMultiPicker, FormNumberField, FormRadioField, FormSwitchField, FormTextField } from '../FormFields';
import { IconField } from './IconField';

const TEMPLATES: Record<CertificateTemplate, { label: string; description: string }> = {
  classic: { label: 'Classic', description: 'Centred, in a navy frame' },
  modern: { label: 'Modern', description: 'With a band of colour' },
  plain: { label: 'Plain', description: 'Light on ink' },
};

interface Props {
  control: Control<CourseInput, unknown, CourseInput>;
  prerequisites: CourseDetail['prerequisites'];
}

export function CourseFields({ control, prerequisites }: Props): ReactElement {
  const lists = useListsQuery().currentData;
  const [q, setQ] = useState('');
  const courses = useCourseSearchInfiniteQuery({ query: { q } });
  const icon = useBoundField({ control, name: 'icon' }, 'book' as CourseIcon);

  return (
    <>
      <Card title="Basics" className="gap-4">
        <FormTextField control={control} name="title" label="Title" />
        <FormTextField control={control} name="description" label="Description" placeholder="What will people be able to do afterwards?" lines={4} />
        <FormNumberField control={control} name="durationMin" label="Duration" suffix="min" />
        <IconField value={icon.value} onChange={icon.onChange} />
      </Card>
      <Card title="Who it is for" subtitle="These sort and filter the catalog. They never keep anyone out." className="gap-4">
        <FormMultiPicker control={control} name="kpiTags" label="KPI tags" options={lists?.kpiTags.values} creatable={!lists?.kpiTags.closed} />
        <FormMultiPicker control={control} name="targetRoles" label="Job roles" options={lists?.jobRoles.values} creatable={!lists?.jobRoles.closed} />
      </Card>
      <Card title="Nomination" className="gap-4">
        <FormSwitchField control={control} name="requiresApproval" label="Needs approval" hint="The learner's manager decides, unless you set other steps." />
        <FormInstantField control={control} name="nominationOpensAt" label="Nominations open" hint="Leave empty to open when published." clearable />
        <FormInstantField control={control} name="nominationClosesAt" label="Nominations close" hint="Leave empty to stay open." clearable />
        <FormMultiPicker
          control={control}
          name="prerequisiteIds"
          label="Prerequisites"
          hint="Courses to complete before nominating."
          options={prerequisites.map(({ id, title }) => ({ value: id, label: title }))}
          remote={{
            query: courses,
            onSearch: setQ,
            toOption: ({ id, title, published }: CatalogItem) => ({ value: id, label: title, description: published ? undefined : 'Draft' }),
          }}
        />
      </Card>
      <Card title="Completion" className="gap-4">
        <FormNumberField control={control} name="passMark" label="Pass mark" suffix="%" hint="For the final assessment. Attempts already started keep theirs." />
        <FormRadioField
          control={control}
          name="certificateTemplate"
          label="Certificate template"
          inline
          options={CERTIFICATE_TEMPLATES.map(value => ({ value, ...TEMPLATES[value] }))}
        />
      </Card>
    </>
  );
}
