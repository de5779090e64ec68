import type { NamedResponse, SurveyQuestion, SurveyResults } from '@learning/core/contract/surveys';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Byline } from '../../components/community/Byline';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/screens';
import {
  useSurveyResponsesInfiniteQuery,
  useSurveyResultsQuery,
} from '../../services/CommunityService';
import { countOf } from '../../services/wording';

function Tally({
  question,
  results,
}: {
  question: SurveyQuestion;
  results: SurveyResults;
}): ReactElement {
  return (
    <Card title={question.text}>
      {question.options.map((option, index) => {
        const count = results.tallies[question.id]?.[index] ?? 0;
        const percent = Math.round((100 * count) / Math.max(results.responseCount, 1));
        return (
          <View key={index} className="gap-1">
            <View className="flex-row gap-3">
              <Text className="flex-1">{option}</Text>
              <Text variant="label">{`${count} · ${percent}%`}</Text>
            </View>
            <ProgressBar percent={percent} label={option} />
          </View>
        );
      })}
    </Card>
  );
}

function ResponseCard({
  response,
  questions,
}: {
  response: NamedResponse;
  questions: SurveyQuestion[];
}): ReactElement {
  return (
    <Card>
      <Byline person={response.person} at={response.at} />
      {questions.map(({ id, text, options }) => {
        const answer = response.answers[id];
        const words = Array.isArray(answer)
          ? answer.map(index => options[index]).join(', ')
          : answer;
        return (
          <View key={id}>
            <Text variant="caption">{text}</Text>
            <Text tone="heading">{words || 'No answer'}</Text>
          </View>
        );
      })}
    </Card>
  );
}

export default function SurveyResultsScreen({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useSurveyResultsQuery({ params: { id } });
  const responses = useSurveyResponsesInfiniteQuery({ params: { id } });
  return (
    <Screen
      title="Survey results"
      subtitle={query.currentData?.title}
      scroll={false}
      action={
        <Button
          label="Edit"
          variant="soft"
          compact
          onPress={() => navigation.navigate('SurveyEditor', { id })}
        />
      }
    >
      <QueryView query={query}>
        {results => (
          <PagedList
            query={responses}
            keyOf={response => response.userId}
            header={
              <>
                {results.questions
                  .filter(question => question.type !== 'short')
                  .map(question => (
                    <Tally key={question.id} question={question} results={results} />
                  ))}
                <Section title={countOf(results.responseCount, 'response')} />
              </>
            }
            empty={
              <EmptyState
                icon="poll"
                title="Nobody has answered yet"
                hint="Each person's answers will appear here."
              />
            }
            renderItem={response => (
              <ResponseCard response={response} questions={results.questions} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
