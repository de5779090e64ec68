import { blogRoutes } from '@learning/core/contract/blog';
import { documentRoutes } from '@learning/core/contract/documents';
import { forumRoutes } from '@learning/core/contract/forum';
import { imageRoutes } from '@learning/core/contract/images';
import { surveyRoutes } from '@learning/core/contract/surveys';
import { addEndpoints } from './endpoints';

export const communityApi = addEndpoints(({ query, paged, mutation, upload }) => ({
  uploadImage: upload(imageRoutes.upload),

  forumQuestions: paged(forumRoutes.questions, { provides: ['Post'] }),
  forumPost: query(forumRoutes.get, { provides: ['Post'] }),
  forumReplies: paged(forumRoutes.replies, { provides: ['Post'] }),
  createPost: mutation(forumRoutes.create, { invalidates: ['Post', 'Points', 'Home'] }),
  updatePost: mutation(forumRoutes.update, { invalidates: ['Post'] }),
  hidePost: mutation(forumRoutes.hide, { invalidates: ['Post'] }),

  surveys: paged(surveyRoutes.list, { provides: ['Survey'] }),
  survey: query(surveyRoutes.get, { provides: ['Survey'] }),
  answerSurvey: mutation(surveyRoutes.respond, {
    invalidates: ['Survey', 'Points', 'Home', 'Calendar'],
  }),
  createSurvey: mutation(surveyRoutes.create, { invalidates: ['Survey', 'Calendar'] }),
  updateSurvey: mutation(surveyRoutes.update, { invalidates: ['Survey', 'Calendar'] }),
  surveyResults: query(surveyRoutes.results, { provides: ['Survey'] }),
  surveyResponses: paged(surveyRoutes.responses, { provides: ['Survey'] }),

  documents: paged(documentRoutes.list, { provides: ['Document'] }),
  sharedDocument: query(documentRoutes.get, { provides: ['Document'] }),
  uploadDocument: upload(documentRoutes.upload, { invalidates: ['Document'] }),
  updateDocument: mutation(documentRoutes.update, { invalidates: ['Document'] }),
  hideDocument: mutation(documentRoutes.hide, { invalidates: ['Document'] }),

  blogPosts: paged(blogRoutes.list, { provides: ['Blog'] }),
  blogPost: query(blogRoutes.get, { provides: ['Blog'] }),
  createBlogPost: mutation(blogRoutes.create, { invalidates: ['Blog'] }),
  updateBlogPost: mutation(blogRoutes.update, { invalidates: ['Blog'] }),
}));

export const {
  useUploadImageMutation,
  useForumQuestionsInfiniteQuery,
  useForumPostQuery,
  useForumRepliesInfiniteQuery,
  useCreatePostMutation,
  useUpdatePostMutation,
  useHidePostMutation,
  useSurveysInfiniteQuery,
  useSurveyQuery,
  useAnswerSurveyMutation,
  useCreateSurveyMutation,
  useUpdateSurveyMutation,
  useSurveyResultsQuery,
  useSurveyResponsesInfiniteQuery,
  useDocumentsInfiniteQuery,
  useSharedDocumentQuery,
  useUploadDocumentMutation,
  useUpdateDocumentMutation,
  useHideDocumentMutation,
  useBlogPostsInfiniteQuery,
  useBlogPostQuery,
  useCreateBlogPostMutation,
  useUpdateBlogPostMutation,
} = communityApi;
