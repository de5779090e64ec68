import type { Badge } from '@learning/core/contract/recognition';
import type { BadgeRule } from '@learning/core/rules/recognition';
import { Image } from 'expo-image';
import type { ComponentProps, ReactElement } from 'react';
import { apiUrl } from '../../services/client';
import { useBadgesInfiniteQuery } from '../../services/RecognitionService';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { PagedList } from '../PagedList';
import { Row } from '../Row';

export const BADGE_LOOKS: Record<BadgeRule, { icon: IconName; goal: string }> = {
  first_course: { icon: 'flag-checkered', goal: 'Complete a course' },
  five_courses: { icon: 'school', goal: 'Complete five courses' },
  perfect_score: { icon: 'bullseye-arrow', goal: 'Score 100% in an assessment' },
  streak_7: { icon: 'fire', goal: 'Learn on seven days running' },
};

const TILE = { width: 40, height: 40, borderRadius: 10 };

interface Props {
  rowOf: (badge: Badge) => Pick<ComponentProps<typeof Row>, 'tone' | 'trailing' | 'onPress'>;
}

export function BadgeList({ rowOf }: Props): ReactElement {
  const query = useBadgesInfiniteQuery();
  return (
    <PagedList
      query={query}
      empty={<EmptyState icon="medal" title="No badges yet" />}
      renderItem={badge => (
        <Card className="py-3">
          <Row
            icon={BADGE_LOOKS[badge.rule].icon}
            leading={
              badge.iconUrl && (
                <Image
                  source={apiUrl(badge.iconUrl)}
                  aria-hidden
                  accessibilityLabel=""
                  style={TILE}
                />
              )
            }
            title={badge.name}
            subtitle={BADGE_LOOKS[badge.rule].goal}
            {...rowOf(badge)}
          />
        </Card>
      )}
    />
  );
}
