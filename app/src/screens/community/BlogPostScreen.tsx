import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Byline } from '../../components/community/Byline';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBlogPostQuery } from '../../services/CommunityService';

export default function BlogPostScreen({ id }: { id: string }): ReactElement {
  const query = useBlogPostQuery({ params: { id } });
  return (
    <Screen title="Blog" onRefresh={query.refetch}>
      <QueryView query={query}>
        {post => (
          <Card>
            <Text variant="headline" level={2}>
              {post.title}
            </Text>
            <Byline person={post.author} at={post.publishedAt} />
            <Text variant="lead" tone="body" selectable>
              {post.body}
            </Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
