import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null while empty, and NaN while the text is no number, so that the schema can say so. */
  value: number | null;
  onChange: (value: number | null) => void;
}

const parse = (text: string): number | null => (text.trim() === '' ? null : Number(text));

export function NumberField({ value, onChange, ...field }: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="numeric"
      maxLength={12}
      {...field}
      value={Object.is(parse(typed), value) ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(parse(text));
      }}
    />
  );
}
