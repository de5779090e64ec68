import { isWallClock, type Repeat, WEEKDAYS } from '@learning/core/contract/sessions';
import { MAX_SERIES_DATES } from '@learning/core/rules/sessions';
import moment from 'moment-timezone';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { SessionForm } from '../../hooks/useSessionForm';
import { Chip } from '../Chip';
import { Field } from '../Field';
import { FormDateField, FormNumberField, FormRadioField } from '../FormFields';
import { RadioField } from '../RadioField';
import { Wrap } from '../Wrap';

type Frequency = Repeat['frequency'];

const FREQUENCIES = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;
const ENDINGS = [
  { value: 'count', label: 'After a number of dates' },
  { value: 'until', label: 'On a date' },
] as const;
const UNITS: Record<Frequency, string> = { daily: 'day', weekly: 'week', monthly: 'month' };
const WEEKS = ['first', 'second', 'third', 'fourth', 'last'];
const USUAL_COUNT = 6;

const monthlyOptions = (first: moment.Moment) => [
  {
    value: 'date',
    label: `On the ${first.format('Do')}`,
    description: first.date() > 28 ? 'Or the last day of a shorter month' : undefined,
  },
  {
    value: 'weekday',
    label: `On the ${WEEKS[Math.ceil(first.date() / 7) - 1]} ${first.format('dddd')}`,
  },
];

export function RepeatFields({ form: { control, setValue } }: { form: SessionForm }): ReactElement {
  const [repeat, startAt] = useWatch({ control, name: ['repeat', 'startAt'] });
  const [ending, setEnding] = useState<'count' | 'until'>('count');
  const first = isWallClock(startAt) ? moment.utc(startAt) : null;
  const weekdays = repeat?.weekdays ?? [];

  function repeatBy(frequency: Frequency | 'once'): void {
    const usual = { interval: 1, monthlyOn: 'date' as const, count: USUAL_COUNT };
    setValue('repeat', frequency === 'once' ? null : { ...usual, ...repeat, frequency }, {
      shouldDirty: true,
    });
    setEnding(repeat ? ending : 'count');
  }

  function endBy(choice: 'count' | 'until'): void {
    setEnding(choice);
    setValue('repeat.count', choice === 'count' ? USUAL_COUNT : null);
    setValue('repeat.until', choice === 'until' ? '' : null);
  }

  return (
    <>
      <RadioField
        inline
        label="Repeat"
        options={FREQUENCIES}
        value={repeat?.frequency ?? 'once'}
        onChange={repeatBy}
      />
      {repeat && (
        <>
          <FormNumberField
            control={control}
            name="repeat.interval"
            label="Every"
            suffix={UNITS[repeat.frequency] + (repeat.interval === 1 ? '' : 's')}
          />
          {repeat.frequency === 'weekly' && (
            <Field label="On">
              <Wrap className="gap-y-0">
                {WEEKDAYS.map((day, index) => {
                  const own = first?.isoWeekday() === index + 1;
                  const chosen = weekdays.includes(day);
                  return (
                    <Chip
                      key={day}
                      label={moment.weekdaysShort((index + 1) % 7)}
                      selected={own || chosen}
                      disabled={own}
                      onPress={() =>
                        setValue(
                          'repeat.weekdays',
                          chosen ? weekdays.filter(each => each !== day) : [...weekdays, day],
                        )
                      }
                    />
                  );
                })}
              </Wrap>
            </Field>
          )}
          {repeat.frequency === 'monthly' && first && (
            <FormRadioField
              control={control}
              name="repeat.monthlyOn"
              label="Day"
              options={monthlyOptions(first)}
            />
          )}
          <RadioField label="The series ends" options={ENDINGS} value={ending} onChange={endBy} />
          {ending === 'count' ? (
            <FormNumberField
              control={control}
              name="repeat.count"
              label="Number of dates"
              hint={`Up to ${MAX_SERIES_DATES}. The time stays the same when the clocks change.`}
            />
          ) : (
            <FormDateField
              control={control}
              name="repeat.until"
              label="Last date"
              min={first?.format('YYYY-MM-DD')}
            />
          )}
        </>
      )}
    </>
  );
}
