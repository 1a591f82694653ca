export { AnnouncementRow } from './AnnouncementRow.tsx';
