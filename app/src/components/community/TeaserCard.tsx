import type { ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

interface Props {
  title: string;
  body: string;
  onPress: () => void;
  /** Its facts. */
  children: ReactNode;
}

/** The opening of a question or a blog post, in a list. */
export function TeaserCard({ title, body, onPress, children }: Props): ReactElement {
  return (
    <Card onPress={onPress} className="gap-2">
      <Text variant="heading">{title}</Text>
      <Text numberOfLines={2}>{body.replace(/\s+/g, ' ')}</Text>
      <Wrap className="gap-x-3">{children}</Wrap>
    </Card>
  );
}
