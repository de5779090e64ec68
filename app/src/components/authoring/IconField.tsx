import { COURSE_ICONS, type CourseIcon } from '@learning/core/contract/courses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CourseIconTile } from '../courses/CourseIconTile';
import { Field } from '../Field';
import { Touchable } from '../Touchable';

export function IconField({ value, onChange }: { value: CourseIcon; onChange: (icon: CourseIcon) => void }): ReactElement {
  return (
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" className="flex-row flex-wrap gap-1">
        {COURSE_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            className={`rounded-[14px] border-2 p-0.5 ${icon === value ? 'border-brand' : 'border-transparent'}`}
          >
            <CourseIconTile icon={icon} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
