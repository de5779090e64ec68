import type { ReactElement } from 'react';
import { RadioField } from '../RadioField';

const SCOPES = [
  { value: false, label: 'This session' },
  { value: true, label: 'This and the following' },
];

export function SeriesScopeField(props: {
  value: boolean;
  onChange: (following: boolean) => void;
}): ReactElement {
  return <RadioField label="Apply to" options={SCOPES} {...props} />;
}
