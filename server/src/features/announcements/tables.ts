interface Announcement {
  id: string;
  title: string;
  body: string;
  publishedAt: Date;
}

export type AnnouncementRow = Announcement & { read: boolean };

declare module '../../infra/db.ts' {
  interface Tables {
    announcements: Announcement;
    announcementReads: { announcementId: string; userId: string };
  }
}
