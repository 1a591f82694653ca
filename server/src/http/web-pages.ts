import { join } from 'node:path';
import compression from 'compression';
import express, { type Router } from 'express';

/** Serves a single-page build: its files, and its page for every other address that a browser opens. */
export function singlePageApp(dir: string): Router {
  const router = express.Router();
  router.use(
    compression(),
    express.static(dir, {
      index: false,
      redirect: false,
      setHeaders: (res, path) => {
        const isNamedByContent = /[/\\](assets|_expo)[/\\]/.test(path.slice(dir.length));
        res.setHeader('cache-control', isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    }),
  );
  router.get('/{*path}', (req, res, next) => {
    if (/\.\w+$/.test(req.path)) return next();
    res.sendFile(join(dir, 'index.html'), { dotfiles: 'allow' }, (error) => error && !res.headersSent && next());
  });
  return router;
}
