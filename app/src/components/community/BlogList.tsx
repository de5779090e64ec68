import type { ReactElement } from 'react';
import { useDates } from '../../hooks/useTime';
import { useBlogPostsInfiniteQuery } from '../../services/CommunityService';
import { EmptyState } from '../EmptyState';
import { Fact } from '../Fact';
import { PagedList } from '../PagedList';
import { TeaserCard } from './TeaserCard';

export function BlogList({ onOpen }: { onOpen: (id: string) => void }): ReactElement {
  const dates = useDates();
  const query = useBlogPostsInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="post"
          title="No posts yet"
          hint="News from the training team appears here."
        />
      }
      renderItem={post => (
        <TeaserCard title={post.title} body={post.body} onPress={() => onOpen(post.id)}>
          <Fact icon="account">{post.author.name}</Fact>
          <Fact icon="clock-outline">{dates.date(post.publishedAt)}</Fact>
        </TeaserCard>
      )}
    />
  );
}
