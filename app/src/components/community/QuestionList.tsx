import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { useAppNavigation } from '../../navigation/screens';
import { useForumQuestionsInfiniteQuery } from '../../services/CommunityService';
import { countOf } from '../../services/wording';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Fact } from '../Fact';
import { PagedList } from '../PagedList';
import { TeaserCard } from './TeaserCard';

export function QuestionList(): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const query = useForumQuestionsInfiniteQuery();
  return (
    <PagedList
      query={query}
      header={
        <Button
          label="Ask a question"
          icon="plus"
          onPress={() => navigation.navigate('PostEditor')}
        />
      }
      empty={
        <EmptyState
          icon="forum"
          title="No questions yet"
          hint="Ask your colleagues anything about work."
        />
      }
      renderItem={post => (
        <TeaserCard
          title={post.title ?? ''}
          body={post.body}
          onPress={() => navigation.navigate('Post', { id: post.id })}
        >
          <Fact icon="account">{post.author.name}</Fact>
          <Fact icon="clock-outline">{dates.date(post.createdAt)}</Fact>
          <Fact icon="comment-text-outline">{countOf(post.replyCount, 'reply', 'replies')}</Fact>
        </TeaserCard>
      )}
    />
  );
}
