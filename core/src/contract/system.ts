import * as z from 'zod';
import { route } from './route';

export const companyView = z.object({
  name: z.string(),
  timeZone: z.string(),
  demo: z.boolean(),
  version: z.string(),
});
export type Company = z.output<typeof companyView>;

export const systemRoutes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: 'Whether the process is up',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  ready: route({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    produces: 'application/json',
  }),
  company: route({
    method: 'GET',
    path: '/company',
    summary: 'What the app needs to know before anyone signs in',
    access: 'public',
    response: companyView,
  }),
};
