import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const communityScreens = {
  Community: screen<{ tab?: 'forum' | 'surveys' | 'documents' | 'blog' } | undefined>({
    path: 'community',
    title: 'Community',
  }),
  Documents: screen({
    path: LINK_PATHS.documents,
    title: 'Documents',
  }),
  Post: screen<{ id: string }>({
    path: LINK_PATHS.post,
    title: 'Question',
  }),
  Survey: screen<{ id: string }>({
    path: LINK_PATHS.survey,
    title: 'Survey',
  }),
  BlogPost: screen<{ id: string }>({
    path: LINK_PATHS.blogPost,
    title: 'Blog',
  }),
  Achievements: screen({
    path: LINK_PATHS.achievements,
    title: 'Achievements',
  }),
  Reports: screen<{ userId?: string } | undefined>({
    path: 'reports',
    title: 'Reports',
  }),
  AdminSurveys: screen({
    path: 'admin/surveys',
    title: 'Surveys',
    access: 'admin',
    console: { icon: 'poll', hint: 'Questions and results' },
  }),
  AdminBlog: screen({
    path: 'admin/blog',
    title: 'Blog posts',
    access: 'admin',
    console: { icon: 'post', hint: 'News for everyone' },
  }),
  AdminBadges: screen({
    path: 'admin/badges',
    title: 'Badges',
    access: 'admin',
    console: { icon: 'medal', hint: 'What each rule awards' },
  }),
  AdminRewards: screen({
    path: 'admin/rewards',
    title: 'Rewards',
    access: 'admin',
    console: { icon: 'gift', hint: 'Costs and stock' },
  }),
  AdminRedemptions: screen({
    path: LINK_PATHS.adminRedemptions,
    title: 'Redemptions',
    access: 'admin',
    console: { icon: 'package-variant-closed', hint: 'Fulfil or cancel requests' },
  }),
};
