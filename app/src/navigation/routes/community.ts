import { LINK_PATHS } from '@learning/core/rules/links';
import { screen } from '../screen';

export const communityScreens = {
  Community: screen<{ tab?: string } | undefined>({
    path: 'community',
    title: 'Community',
    load: () => import('../../screens/community/CommunityScreen'),
  }),
  Documents: screen({
    path: LINK_PATHS.documents,
    title: 'Documents',
    load: () => import('../../screens/community/DocumentsScreen'),
  }),
  Post: screen<{ id: string }>({
    path: LINK_PATHS.post,
    title: 'Question',
    load: () => import('../../screens/community/PostScreen'),
  }),
  Survey: screen<{ id: string }>({
    path: LINK_PATHS.survey,
    title: 'Survey',
    load: () => import('../../screens/community/SurveyScreen'),
  }),
  BlogPost: screen<{ id: string }>({
    path: LINK_PATHS.blogPost,
    title: 'Blog',
    load: () => import('../../screens/community/BlogPostScreen'),
  }),
  PostEditor: screen<{ id?: string; parentId?: string } | undefined>({
    path: 'community/write',
    title: 'Forum',
    load: () => import('../../screens/community/PostEditorScreen'),
  }),
  DocumentEditor: screen<{ id: string }>({
    path: 'documents/:id',
    title: 'Share document',
    load: () => import('../../screens/community/DocumentEditorScreen'),
  }),
  Achievements: screen<{ tab?: string } | undefined>({
    path: LINK_PATHS.achievements,
    title: 'Achievements',
    load: () => import('../../screens/achievements/AchievementsScreen'),
  }),
  Reports: screen<{ userId?: string } | undefined>({
    path: 'reports',
    title: 'Reports',
    onDemand: true,
    load: () => import('../../screens/reports/ReportsScreen'),
  }),
  CourseReport: screen<{ courseId: string; userId?: string }>({
    path: 'reports/course/:courseId',
    title: 'Course report',
    onDemand: true,
    load: () => import('../../screens/reports/CourseReportScreen'),
  }),
  AdminSurveys: screen({
    path: 'admin/surveys',
    title: 'Surveys',
    access: 'admin',
    console: { icon: 'poll', hint: 'Questions and results' },
    load: () => import('../../screens/community/AdminSurveysScreen'),
  }),
  SurveyEditor: screen<{ id?: string } | undefined>({
    path: 'admin/survey-editor',
    title: 'Survey',
    access: 'admin',
    load: () => import('../../screens/community/SurveyEditorScreen'),
  }),
  SurveyResults: screen<{ id: string }>({
    path: 'admin/surveys/:id',
    title: 'Survey results',
    access: 'admin',
    load: () => import('../../screens/community/SurveyResultsScreen'),
  }),
  BlogEditor: screen<{ id?: string } | undefined>({
    path: 'admin/blog-editor',
    title: 'Blog post',
    access: 'admin',
    load: () => import('../../screens/community/BlogEditorScreen'),
  }),
  AdminBlog: screen({
    path: 'admin/blog',
    title: 'Blog posts',
    access: 'admin',
    console: { icon: 'post', hint: 'News for everyone' },
    load: () => import('../../screens/community/AdminBlogScreen'),
  }),
  AdminBadges: screen({
    path: 'admin/badges',
    title: 'Badges',
    access: 'admin',
    console: { icon: 'medal', hint: 'What each rule awards' },
    load: () => import('../../screens/achievements/AdminBadgesScreen'),
  }),
  AdminRewards: screen({
    path: 'admin/rewards',
    title: 'Rewards',
    access: 'admin',
    console: { icon: 'gift', hint: 'Costs and stock' },
    load: () => import('../../screens/achievements/AdminRewardsScreen'),
  }),
  AdminRedemptions: screen({
    path: LINK_PATHS.adminRedemptions,
    title: 'Redemptions',
    access: 'admin',
    console: { icon: 'package-variant-closed', hint: 'Fulfil or cancel requests' },
    load: () => import('../../screens/achievements/AdminRedemptionsScreen'),
  }),
};
