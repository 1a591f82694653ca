export { latestAnnouncements, postAnnouncement } from './announcements.ts';
