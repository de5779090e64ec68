import type { CourseReport } from '@learning/core/contract/reports';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { STATUS_PILLS } from '../../components/courses/looks';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Bars } from '../../components/reports/Bars';
import { ExportButton } from '../../components/reports/ExportButton';
import type { PrintedReport } from '../../components/reports/reportPage';
import { courseFigures, resultLook } from '../../components/reports/reportWording';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatCard } from '../../components/StatCard';
import { Wrap } from '../../components/Wrap';
import { useDates } from '../../hooks/useTime';
import type { DateFormats } from '../../services/dates';
import { useCourseReportQuery } from '../../services/ReportService';
import { visibleData } from '../../types/query';

/** As many of the latest attempts as a phone's width has room for. */
const CHARTED_ATTEMPTS = 5;

const doneLabel = (done: boolean): string => (done ? 'Done' : 'Not done');

const printed = (report: CourseReport, dates: DateFormats): PrintedReport => ({
  title: 'Course report',
  about: `${report.title} · ${STATUS_PILLS[report.status].label}`,
  person: report.person,
  figures: courseFigures(report),
  tables: [
    {
      title: 'Modules',
      columns: ['Module', 'Status'],
      rows: report.modules.map(({ title, done }) => [title, doneLabel(done)]),
    },
    {
      title: 'Attempts',
      columns: ['Attempt', 'Date', 'Pass mark', 'Result'],
      rows: report.results.map((result, index) => [
        index + 1,
        dates.fullDate(result.startedAt),
        `${result.passMark}%`,
        resultLook(result).label,
      ]),
    },
  ],
});

function Attempts({ results }: Pick<CourseReport, 'results'>): ReactElement {
  const dates = useDates();
  const bars = results.map((result, index) => ({
    label: `Attempt ${index + 1}`,
    value: result.score ?? 0,
    tone: resultLook(result).tone,
  }));
  return (
    <Section title="Attempts">
      <Card>
        <Bars bars={bars.slice(-CHARTED_ATTEMPTS)} max={100} unit="%" />
      </Card>
      <RowGroup>
        {results.map((result, index) => (
          <Row
            key={result.id}
            title={`Attempt ${index + 1}`}
            subtitle={`${dates.date(result.startedAt)} · Pass mark ${result.passMark}%`}
            trailing={<Pill {...resultLook(result)} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export default function CourseReportScreen({
  courseId,
  userId,
}: {
  courseId: string;
  userId?: string;
}): ReactElement {
  const dates = useDates();
  const query = useCourseReportQuery({ params: { courseId }, query: { userId } });
  const shown = visibleData(query);
  return (
    <Screen
      title="Course report"
      subtitle={shown?.person.name}
      onRefresh={query.refetch}
      footer={shown && <ExportButton load={() => printed(shown, dates)} />}
    >
      <QueryView query={query}>
        {report => (
          <>
            <Card className="py-3">
              <Row
                icon="school"
                title={report.title}
                trailing={<Pill {...STATUS_PILLS[report.status]} />}
              />
            </Card>
            <Wrap>
              {courseFigures(report).map(figure => (
                <StatCard key={figure.label} {...figure} />
              ))}
            </Wrap>
            {report.results.length > 0 && <Attempts results={report.results} />}
            <Section title="Modules">
              <RowGroup>
                {report.modules.map(({ id, title, done }) => (
                  <Row
                    key={id}
                    title={title}
                    trailing={<Pill label={doneLabel(done)} tone={done ? 'success' : 'neutral'} />}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
