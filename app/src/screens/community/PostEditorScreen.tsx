import { POST_LIMITS, postInput, type Post } from '@learning/core/contract/forum';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FormPhotoField } from '../../components/community/FormPhotoField';
import { EditorGate } from '../../components/EditorGate';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import { showToast } from '../../components/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../navigation/screens';
import {
  useCreatePostMutation,
  useForumPostQuery,
  useUpdatePostMutation,
} from '../../services/CommunityService';

interface Props {
  post?: Post;
  parentId: string | null;
  heading?: string | null;
}

function PostForm({ post, parentId, heading }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [create] = useCreatePostMutation();
  const [update] = useUpdatePostMutation();
  const kind = parentId ? 'reply' : 'question';

  const form = useApiForm(postInput, {
    defaultValues: {
      parentId,
      title: parentId ? undefined : (post?.title ?? ''),
      body: post?.body ?? '',
    },
    onSubmit: async body => {
      const saved = await (
        post ? update({ params: { id: post.id }, body }) : create({ body })
      ).unwrap();
      showToast(post ? 'Saved' : `Your ${kind} is posted`);
      navigation.popTo('Post', { id: parentId ?? saved.id });
    },
  });
  const { control } = form;
  const [uploading, setUploading] = useState(false);

  return (
    <FormScreen
      form={form}
      waiting={uploading}
      title={`${post ? 'Edit' : 'New'} ${kind}`}
      submitLabel={post ? 'Save' : `Post ${kind}`}
    >
      <Card title={heading ?? undefined} className="gap-4">
        {!parentId && <FormTextField control={control} name="title" label="Title" />}
        <FormTextField
          control={control}
          name="body"
          label={parentId ? 'Your reply' : 'Details'}
          lines={6}
          limit={POST_LIMITS.body}
        />
        {!parentId && (
          <FormPhotoField
            control={control}
            name="photoId"
            label="Photo (optional)"
            onUploading={setUploading}
            savedUrl={post?.photoUrl}
          />
        )}
      </Card>
    </FormScreen>
  );
}

/** Edits the post `id`, replies to the question `parentId`, or with neither asks a question. */
export default function PostEditorScreen({
  id,
  parentId,
}: {
  id?: string;
  parentId?: string;
}): ReactElement {
  const wanted = id ?? parentId;
  const query = useForumPostQuery({ params: { id: wanted ?? '' } }, { skip: !wanted });
  return id ? (
    <EditorGate title="Forum" query={query}>
      {found => <PostForm post={found} parentId={found.parentId} />}
    </EditorGate>
  ) : (
    <PostForm parentId={parentId ?? null} heading={query.currentData?.title} />
  );
}
