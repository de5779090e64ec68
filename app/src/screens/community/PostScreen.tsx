import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { PostCard } from '../../components/community/PostCard';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAppNavigation } from '../../navigation/screens';
import { useForumPostQuery, useForumRepliesInfiniteQuery } from '../../services/CommunityService';
import { countOf } from '../../services/wording';
import { visibleData } from '../../types/query';

export default function PostScreen({ id }: { id: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useForumPostQuery({ params: { id } });
  const replies = useForumRepliesInfiniteQuery({ params: { id } });
  const post = visibleData(query);

  // A link to a reply opens the question that it answers.
  if (post?.parentId) return <PostScreen id={post.parentId} />;

  const reply = (): void => navigation.navigate('PostEditor', { parentId: id });
  return (
    <Screen
      title="Question"
      scroll={false}
      footer={post && <Button label="Reply" icon="reply" onPress={reply} />}
    >
      <QueryView query={query}>
        {question => (
          <PagedList
            query={replies}
            header={
              <>
                <PostCard post={question} />
                {question.replyCount > 0 && (
                  <Section
                    title={countOf(question.replyCount, 'reply', 'replies')}
                    note="Newest first"
                  />
                )}
              </>
            }
            empty={
              <EmptyState
                icon="comment-text"
                title="No replies yet"
                hint="Know the answer? Be the first to reply."
              />
            }
            renderItem={each => <PostCard post={each} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
