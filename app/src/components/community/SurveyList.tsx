import type { Survey } from '@learning/core/contract/surveys';
import { isSurveyOpen } from '@learning/core/rules/surveys';
import type { ReactElement } from 'react';
import { useDates, useNow } from '../../hooks/useTime';
import { useSurveysInfiniteQuery } from '../../services/CommunityService';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { PagedList } from '../PagedList';
import { Row } from '../Row';

interface Props {
  onOpen: (id: string) => void;
  pillOf: (survey: Survey, open: boolean) => ReactElement;
}

export function SurveyList({ onOpen, pillOf }: Props): ReactElement {
  const dates = useDates();
  const now = useNow();
  const query = useSurveysInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="poll"
          title="No surveys yet"
          hint="New surveys appear here and on the calendar."
        />
      }
      renderItem={survey => {
        const open = isSurveyOpen(survey, now);
        return (
          <Card className="py-3">
            <Row
              icon="poll"
              tone="accent"
              title={survey.title}
              subtitle={`${open ? 'Closes' : 'Closed'} · ${dates.dayAndTime(survey.closesAt)}`}
              trailing={pillOf(survey, open)}
              onPress={() => onOpen(survey.id)}
            />
          </Card>
        );
      }}
    />
  );
}
