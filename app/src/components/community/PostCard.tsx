import type { Post } from '@learning/core/contract/forum';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/screens';
import { useHidePostMutation } from '../../services/CommunityService';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { Byline } from './Byline';
import { Photo } from './Photo';

/** A whole question or reply, with what the viewer may do to it. */
export function PostCard({ post }: { post: Post }): ReactElement {
  const user = useUser();
  const navigation = useAppNavigation();
  const [hide] = useHidePostMutation();
  const [confirming, setConfirming] = useState(false);
  const mine = post.authorId === user.id;
  const kind = post.parentId ? 'reply' : 'question';
  const removal = mine ? 'Delete' : 'Hide';

  const remove = async (): Promise<void> => {
    await hide({ params: { id: post.id } }).unwrap();
    showToast(`The ${kind} was removed`);
    if (!post.parentId) navigation.popTo('Community');
  };

  return (
    <Card>
      <Byline
        person={post.author}
        at={post.createdAt}
        edited={post.editedAt !== null}
        actions={
          <>
            {mine && (
              <IconButton
                icon="pencil"
                label={`Edit ${kind}`}
                variant="plain"
                onPress={() => navigation.navigate('PostEditor', { id: post.id })}
              />
            )}
            {(mine || user.role === 'admin') && (
              <IconButton
                icon={mine ? 'delete' : 'eye-off'}
                label={`${removal} ${kind}`}
                variant="plain"
                tone="danger"
                onPress={() => setConfirming(true)}
              />
            )}
          </>
        }
      />
      {!!post.title && (
        <Text variant="title" tone="heading" level={2}>
          {post.title}
        </Text>
      )}
      <Text variant="lead" tone="body" selectable>
        {post.body}
      </Text>
      {post.photoUrl && <Photo url={post.photoUrl} label={`Photo from ${post.author.name}`} />}
      <ConfirmSheet
        visible={confirming}
        title={`${removal} this ${kind}?`}
        message={`Nobody will see it${post.parentId ? '' : ' or its replies'} any more.`}
        confirmLabel={removal}
        danger
        onConfirm={remove}
        onClose={() => setConfirming(false)}
      />
    </Card>
  );
}
