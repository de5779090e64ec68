import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROWS,
  type ImportCounts,
} from '@learning/core/contract/imports';
import { NO_COLUMN } from '@learning/core/contract/peopleImport';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { CountStrip } from '../../components/CountStrip';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { ImportColumns } from '../../components/people/ImportColumns';
import { ImportPreview } from '../../components/people/ImportPreview';
import { peopleCount } from '../../components/people/wording';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { usePeopleImport } from '../../hooks/usePeopleImport';
import { useAppNavigation } from '../../navigation/screens';
import { formatBytes } from '../../services/files';

const STEPS = { file: 'File', columns: 'Columns', preview: 'Preview', done: 'Done' };

const Instructions = (): ReactElement => (
  <Card
    title="Choose your staff list"
    subtitle={`CSV or Excel (.xlsx), up to ${MAX_IMPORT_ROWS.toLocaleString('en')} rows and ${formatBytes(MAX_IMPORT_BYTES)}.`}
  >
    <Row
      icon="table"
      title="One person in each row"
      subtitle="Name, email, department, job role and manager's email, in any order. Exports from Microsoft Entra and Google Workspace work as they are."
    />
    <Row
      icon="account-sync"
      title="People are matched by email"
      subtitle="A blank cell keeps what is there, and anyone missing from the file is left alone."
    />
    <Row
      icon="eye-check"
      title="You see the changes first"
      subtitle="Nothing changes until you confirm the preview."
    />
  </Card>
);

const Outcome = ({ counts, leftOut }: { counts: ImportCounts; leftOut: number }): ReactElement => (
  <Card>
    <EmptyState
      icon="check-decagram"
      title="Import finished"
      hint="New people find their details filled in when they first sign in."
    />
    <CountStrip
      counts={[
        { label: 'Added', value: counts.added, tone: 'success' },
        { label: 'Changed', value: counts.changed, tone: 'info' },
        { label: 'Unchanged', value: counts.unchanged, tone: 'neutral' },
        { label: 'Left out', value: leftOut, tone: leftOut > 0 ? 'danger' : 'neutral' },
      ]}
    />
  </Card>
);

export default function PeopleImportScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { stage, failure, goTo, chooseFile, showPreview, commit } = usePeopleImport();
  const startOver = (): void => goTo({ step: 'file' });

  const buttons = (): ButtonProps[] => {
    switch (stage.step) {
      case 'file':
        return [{ label: 'Choose file', icon: 'file-upload', onPress: chooseFile }];
      case 'columns':
        return [
          {
            label: 'Back',
            accessibilityLabel: 'Back to file',
            variant: 'secondary',
            onPress: startOver,
          },
          {
            label: 'Preview',
            disabled: stage.columns.email === NO_COLUMN,
            onPress: () => showPreview(stage),
          },
        ];
      case 'preview': {
        const count = stage.preview.items.filter(item => item.action !== 'keep').length;
        return [
          {
            label: 'Back',
            accessibilityLabel: 'Back to columns',
            variant: 'secondary',
            onPress: () => goTo({ ...stage, step: 'columns' }),
          },
          {
            label: count > 0 ? `Import ${peopleCount(count)}` : 'Nothing to import',
            disabled: count === 0,
            onPress: () => commit(stage.preview),
          },
        ];
      }
      case 'done':
        return [
          { label: 'Import another', variant: 'secondary', onPress: startOver },
          { label: 'See people', onPress: () => navigation.popTo('AdminPeople') },
        ];
    }
  };

  return (
    <Screen
      title="Import people"
      scroll={stage.step !== 'preview'}
      below={
        <StepIndicator
          steps={Object.values(STEPS)}
          current={Object.keys(STEPS).indexOf(stage.step)}
        />
      }
      footer={
        <>
          {!!failure && <Notice tone="danger">{failure}</Notice>}
          <ButtonRow>
            {buttons().map(button => (
              <Button key={button.label} {...button} />
            ))}
          </ButtonRow>
        </>
      }
    >
      {stage.step === 'file' && <Instructions />}
      {stage.step === 'columns' && (
        <ImportColumns
          fileName={stage.file.name}
          headers={stage.preview.headers}
          columns={stage.columns}
          onChange={columns => goTo({ ...stage, columns })}
        />
      )}
      {stage.step === 'preview' && <ImportPreview preview={stage.preview} />}
      {stage.step === 'done' && <Outcome counts={stage.counts} leftOut={stage.leftOut} />}
    </Screen>
  );
}
