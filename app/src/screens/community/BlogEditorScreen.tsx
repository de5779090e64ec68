import { BLOG_BODY_LIMIT, blogPostInput, type BlogPost } from '@learning/core/contract/blog';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EditorGate } from '../../components/EditorGate';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../navigation/screens';
import {
  useBlogPostQuery,
  useCreateBlogPostMutation,
  useUpdateBlogPostMutation,
} from '../../services/CommunityService';

function BlogForm({ post }: { post?: BlogPost }): ReactElement {
  const navigation = useAppNavigation();
  const [create] = useCreateBlogPostMutation();
  const [update] = useUpdateBlogPostMutation();
  const form = useApiForm(blogPostInput, {
    defaultValues: { title: post?.title ?? '', body: post?.body ?? '' },
    onSubmit: async body => {
      await (post ? update({ params: { id: post.id }, body }) : create({ body })).unwrap();
      showToast(post ? 'Saved' : 'Published');
      navigation.popTo('AdminBlog');
    },
  });
  return (
    <FormScreen
      form={form}
      title={post ? 'Edit blog post' : 'New blog post'}
      submitLabel={post ? 'Save' : 'Publish'}
    >
      <Card className="gap-4">
        <FormTextField control={form.control} name="title" label="Title" />
        <FormTextField
          control={form.control}
          name="body"
          label="Text"
          lines={14}
          limit={BLOG_BODY_LIMIT}
        />
      </Card>
    </FormScreen>
  );
}

export default function BlogEditorScreen({ id }: { id?: string }): ReactElement {
  const query = useBlogPostQuery({ params: { id: id ?? '' } }, { skip: !id });
  return id ? (
    <EditorGate title="Edit blog post" query={query}>
      {post => <BlogForm post={post} />}
    </EditorGate>
  ) : (
    <BlogForm />
  );
}
