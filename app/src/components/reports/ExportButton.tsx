import type { ReactElement } from 'react';
import { exportPdf } from '../../device/files';
import { useCompany } from '../../hooks/useSession';
import { useDates } from '../../hooks/useTime';
import { now } from '../../services/clock';
import { Button } from '../Button';
import { reportPage, type PrintedReport } from './reportPage';

interface Props {
  load: () => PrintedReport | Promise<PrintedReport>;
}

export function ExportButton({ load }: Props): ReactElement {
  const company = useCompany();
  const dates = useDates();
  const save = async (): Promise<void> => {
    const report = await load();
    const page = reportPage(report, company?.name ?? '', dates.fullDate(now()));
    await exportPdf(page, `${report.title} - ${report.person.name}.pdf`);
  };
  return <Button label="Export PDF" icon="file-pdf-box" variant="secondary" onPress={save} />;
}
