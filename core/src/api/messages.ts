import { NOTICE_TARGETS, type NoticeKind } from '../notices.ts';
import * as s from './shapes.ts';

export const announcement = s.object({
  id: s.id,
  title: s.string,
  body: s.string,
  publishedAt: s.moment,
  read: s.boolean(),
});

const announcementText = s.object({ title: s.text(200), body: s.text(10_000) });

const notification = s.object({
  id: s.id,
  kind: s.oneOf(Object.keys(NOTICE_TARGETS) as NoticeKind[]),
  /** Fill the placeholders of the kind's words. */
  params: s.dictionary(s.string),
  /** The order, top-up or announcement; the platform for an integration. */
  targetId: s.nullable(s.string),
  at: s.moment,
  read: s.boolean(),
});

export const messageRoutes = {
  'GET /announcements': {
    summary: 'List announcements, newest first',
    access: 'signedIn',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(announcement),
  },
  'GET /announcements/{id}': { summary: 'Read an announcement', access: 'signedIn', reply: announcement },
  'PUT /announcements/{id}/read': { summary: 'Mark an announcement as read', access: 'member', reply: s.nothing },
  'POST /admin/announcements': {
    summary: 'Post an announcement to every member',
    access: 'staff',
    body: announcementText,
    reply: announcement,
    status: 201,
  },
  'PUT /admin/announcements/{id}': {
    summary: 'Correct an announcement',
    access: 'staff',
    body: announcementText,
    reply: announcement,
  },
  'DELETE /admin/announcements/{id}': { summary: 'Withdraw an announcement', access: 'staff', reply: s.nothing },
  'GET /notifications': {
    summary: 'List notifications, newest first',
    access: 'member',
    query: s.object({ cursor: s.cursor }),
    reply: s.page(notification),
  },
  'PUT /notifications/read': { summary: 'Mark every notification as read', access: 'member', reply: s.nothing },
  'PUT /device-token': {
    summary: "Register this session's Expo push token. Messages carry `{type, id}` as data",
    access: 'member',
    body: s.object({ token: s.text(200), platform: s.text(30) }),
    reply: s.nothing,
  },
} satisfies s.Routes;
