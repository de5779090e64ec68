import { reportRoutes } from '@learning/core/contract/reports';
import moment from 'moment-timezone';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDates, useTimeZone } from '../../hooks/useTime';
import { callRoute } from '../../services/client';
import { fetchWhole, useActivityReportInfiniteQuery } from '../../services/ReportService';
import { visibleData } from '../../types/query';
import { Button } from '../Button';
import { Card } from '../Card';
import { DateField } from '../DateField';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Row } from '../Row';
import { Section } from '../Section';
import { Bars } from './Bars';
import { ExportButton } from './ExportButton';
import type { PrintedReport } from './reportPage';
import { activityFigures, eventLook } from './reportWording';

export function ActivityTimeline({
  userId,
  header,
}: {
  userId: string;
  header: ReactNode;
}): ReactElement {
  const zone = useTimeZone();
  const dates = useDates();
  const [first, setFirst] = useState('');
  const [last, setLast] = useState('');
  const filter = {
    userId,
    from: first ? moment.tz(first, zone).toISOString() : undefined,
    to: last ? moment.tz(last, zone).add(1, 'day').toISOString() : undefined,
  };
  const query = useActivityReportInfiniteQuery({ query: filter });
  const totals = visibleData(query)?.pages[0]?.totals;

  const clearDates = (): void => {
    setFirst('');
    setLast('');
  };

  const load = async (): Promise<PrintedReport> => {
    const report = await fetchWhole(page =>
      callRoute(reportRoutes.activity, { query: { ...filter, ...page } }),
    );
    return {
      title: 'Activity report',
      about: `From ${first ? dates.fullDate(first) : 'the start'} to ${last ? dates.fullDate(last) : 'today'} (${zone})`,
      person: report.person,
      figures: activityFigures(report.totals),
      tables: [
        {
          title: 'Timeline',
          columns: ['When', 'What', 'About'],
          rows: report.items.map(({ at, type, title }) => [
            `${dates.fullDate(at)}, ${dates.time(at)}`,
            eventLook(type).label,
            title,
          ]),
        },
      ],
    };
  };

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <Card>
            <View className="flex-row flex-wrap gap-3">
              <DateField
                label="From"
                mode="date"
                value={first}
                onChange={setFirst}
                max={last || undefined}
                className="grow basis-32"
              />
              <DateField
                label="To"
                mode="date"
                value={last}
                onChange={setLast}
                min={first || undefined}
                className="grow basis-32"
              />
            </View>
            {!!(first || last) && (
              <Button
                label="Show all dates"
                variant="link"
                className="-my-2"
                onPress={clearDates}
              />
            )}
            {!!totals?.length && <Bars bars={activityFigures(totals)} />}
            {totals && <ExportButton load={load} />}
          </Card>
        </>
      }
      empty={
        <EmptyState
          icon="timeline-clock"
          title="No activity in this period"
          hint="Try other dates."
        />
      }
      renderItem={({ type, title, at }, index, events) => {
        const { label, icon, tone } = eventLook(type);
        const previous = events[index - 1];
        const opensDay = !previous || dates.dayKey(previous.at) !== dates.dayKey(at);
        return (
          <View className="gap-2">
            {opensDay && <Section title={dates.longDay(at)} note={dates.relativeDay(at)} />}
            <Card className="py-3">
              <Row
                icon={icon}
                tone={tone}
                title={title}
                subtitle={`${label} · ${dates.time(at)}`}
              />
            </Card>
          </View>
        );
      }}
    />
  );
}
