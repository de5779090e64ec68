import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

export interface VersionedEdit<Values> {
  /** What the form started from. */
  initial: Values;
  /** The fields that differ from that, and the version that they were made on. */
  changesIn<Saved extends FieldValues>(values: Saved): Partial<Saved> & { version?: number };
  /** Whether someone has saved since. */
  outdated: boolean;
  /** Lets the next save go on top of theirs. Fields that this editor left alone stay theirs. */
  keepMine(): void;
  /** Starts again from theirs. Reset the form to `latest` with it. */
  takeTheirs(): void;
}

/** Follows a record that another admin may save while it is open here. `version` is absent for a new one. */
export function useVersionedEdit<Values extends FieldValues>(latest: Values, version: number | undefined): VersionedEdit<Values> {
  const [base, setBase] = useState({ values: latest, version });
  const differs = ([name, value]: [string, unknown]): boolean => JSON.stringify(value) !== JSON.stringify(base.values[name]);
  return {
    initial: base.values,
    changesIn: <Saved extends FieldValues>(values: Saved) => ({
      ...(Object.fromEntries(Object.entries(values).filter(differs)) as Partial<Saved>),
      version: base.version,
    }),
    outdated: version !== base.version,
    keepMine: () => setBase({ ...base, version }),
    takeTheirs: () => setBase({ values: latest, version }),
  };
}
