import type { ReactElement } from 'react';
import { BlogList } from '../../components/community/BlogList';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/screens';

export default function AdminBlogScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Blog posts"
      scroll={false}
      action={
        <IconButton
          icon="plus"
          label="New blog post"
          onPress={() => navigation.navigate('BlogEditor')}
        />
      }
    >
      <BlogList onOpen={id => navigation.navigate('BlogEditor', { id })} />
    </Screen>
  );
}
