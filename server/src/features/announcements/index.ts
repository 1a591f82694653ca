export { latestAnnouncements } from './announcements.ts';
