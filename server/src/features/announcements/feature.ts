import type { Feature } from '../../http/handlers.ts';
import {
  correctAnnouncement,
  getAnnouncement,
  listAnnouncements,
  markAnnouncementRead,
  postAnnouncement,
  withdrawAnnouncement,
} from './announcements.ts';

export const announcements: Feature = {
  routes: {
    'GET /announcements': (ctx, { user, query }) => listAnnouncements(ctx, user.id, query.cursor),
    'GET /announcements/{id}': (ctx, { user, params }) => getAnnouncement(ctx, user.id, params.id),
    'PUT /announcements/{id}/read': (ctx, { user, params }) => markAnnouncementRead(ctx, user.id, params.id),
    'POST /admin/announcements': (ctx, { body }) => postAnnouncement(ctx, body),
    'PUT /admin/announcements/{id}': (ctx, { params, body }) => correctAnnouncement(ctx, params.id, body),
    'DELETE /admin/announcements/{id}': (ctx, { params }) => withdrawAnnouncement(ctx, params.id),
  },
};
